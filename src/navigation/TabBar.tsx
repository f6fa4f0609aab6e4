import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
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
                {t(`tabs.${name}`)}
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
