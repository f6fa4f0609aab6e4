import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PhotoRotation } from '../domain/records/bill';

export type SignInReason = 'scan' | 'backup' | 'premium' | 'feedback';
export type PremiumReason = 'scans' | 'budgets' | 'history' | 'export';

export type TabParamList = {
  Home: undefined;
  Bills: undefined;
  Spending: { month?: string; currency?: string } | undefined;
  Friends: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: { reason: SignInReason };
  Capture: undefined;
  Scanning: undefined;
  Review: undefined;
  Split: undefined;
  PhotoViewer: { photoKey: string; rotation: PhotoRotation };
  BillDetail: { billId: string };
  FriendDetail: { personId: string };
  ArchivedFriends: undefined;
  Budgets: { month: string };
  Categories: undefined;
  Notifications: undefined;
  Profile: undefined;
  Premium: { reason?: PremiumReason } | undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;
