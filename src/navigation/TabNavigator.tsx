import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon, {type IconName} from '../components/shared/Icon';
import {useTheme} from '../hooks/useTheme';
import {useToastClearance} from '../hooks/useToastClearance';
import {useUnreadMessageCount} from '../hooks/useUnreadMessageCount';
import ExploreScreen from '../screens/explore/ExploreScreen';
import CollectionScreen from '../screens/collection/CollectionScreen';
import TradesScreen from '../screens/trade/TradesScreen';
import {formatBadgeCount} from '../utils/badgeCount';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'accent' : 'secondary'}
      />
    ),
  };
}

function TabNavigator() {
  const {t} = useTranslation('auth');
  const {colors, sizes, spacing, typography} = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = sizes.tabBar + insets.bottom;
  useToastClearance(tabBarHeight);
  const unreadCount = useUnreadMessageCount();
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarAccessibilityLabel: t('tabs.tradesWithUnread', {count: unreadCount}),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.metadataStrong,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          // The default position covers a third of the icon.
          end: -spacing.md,
          top: -spacing.xs,
          color: colors.onAccent,
          fontWeight: typography.badge.fontWeight,
        },
        tabBarStyle: {height: tabBarHeight},
      }}>
      <Tab.Screen
        name="Collection"
        component={CollectionScreen}
        options={createTabOptions(
          t('tabs.collection'),
          'cards-outline',
          'cards',
        )}
      />
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={createTabOptions(
          t('tabs.explore'),
          'compass-outline',
          'compass',
        )}
      />
      <Tab.Screen
        name="Trades"
        component={TradesScreen}
        options={{
          ...createTabOptions(
            t('tabs.trades'),
            'swap-horizontal-circle-outline',
            'swap-horizontal-circle',
          ),
          ...unreadOptions,
        }}
      />
    </Tab.Navigator>
  );
}

export default TabNavigator;
