import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { BillDetailScreen } from '../screens/bills/BillDetailScreen';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { ArchivedFriendsScreen } from '../screens/friends/ArchivedFriendsScreen';
import { FriendDetailScreen } from '../screens/friends/FriendDetailScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { CaptureScreen } from '../screens/scan/CaptureScreen';
import { ScanningScreen } from '../screens/scan/ScanningScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SplitScreen } from '../screens/split/SplitScreen';
import { DarkScreenLayout } from './DarkScreenLayout';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function renderDarkLayout({ children }: { children: ReactNode }): ReactElement {
  return <DarkScreenLayout>{children}</DarkScreenLayout>;
}

/** No route uses a modal presentation, which on iOS would cover toasts and block sheets. */
export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ freezeOnBlur: true }}
      />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Split" component={SplitScreen} />
      <Stack.Screen name="BillDetail" component={BillDetailScreen} />
      <Stack.Screen name="FriendDetail" component={FriendDetailScreen} />
      <Stack.Screen name="ArchivedFriends" component={ArchivedFriendsScreen} />
      <Stack.Screen name="Budgets" component={BudgetsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group
        screenOptions={{
          animation: 'slide_from_bottom',
          animationDuration: 250,
        }}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
      </Stack.Group>
      <Stack.Group
        screenLayout={renderDarkLayout}
        screenOptions={{ animation: 'fade', animationDuration: 200 }}
      >
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Scanning" component={ScanningScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          // From iOS 26 a swipe anywhere goes back, which competes with panning the photo.
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
