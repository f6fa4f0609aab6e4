import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/Icon';
import { useTabBarOffset } from '../components/layout/insets';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme/metrics';
import type { TabParamList } from './routes';
import { TabBarFade } from './TabBarFade';

const TAB_ICONS = {
  Home: House,
  Bills: ReceiptText,
  Spending: ChartColumn,
  Friends: Users,
  Settings,
};
const BAR_PADDING = 6;
/** iOS has no trait for `tablist` or `tab`. VoiceOver reads the buttons of a `tabbar` as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab(index: number): void {
    const { key, name, params } = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  return (
    <>
      <TabBarFade height={bottom + TAB_BAR_HEIGHT} />
      <View
        accessibilityRole={ROLES.bar}
        // View flattening would move the tabs out of the bar.
        collapsable={false}
        style={[styles.bar, { bottom }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role={ROLES.tab}
              aria-selected={isSelected}
              // The label's size is capped, so with large text iOS enlarges it on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(index)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={TAB_ICONS[name]} size={22} color={color} />
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet - BAR_PADDING,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
}));
