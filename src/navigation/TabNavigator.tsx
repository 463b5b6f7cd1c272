import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { MAX_BADGE_COUNT } from '../constants/badges';
import { colors, fontFamilies, opacities, sizes, spacing, typography } from '../constants/theme';
import { useUnreadChatCount } from '../hooks/useUnreadChatCount';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import type { TabParams } from '../types/navigation';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, { focused: IconName; blurred: IconName }> = {
  Home: { focused: 'home-variant', blurred: 'home-variant-outline' },
  Chat: { focused: 'message-text', blurred: 'message-text-outline' },
  Wallet: { focused: 'wallet', blurred: 'wallet-outline' },
  Profile: { focused: 'account-circle', blurred: 'account-circle-outline' },
};

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** The default tab shows a press on Android only. `delayPressIn` is a browser prop. */
const PRESS_FEEDBACK = { pressOpacity: opacities.pressed, delayPressIn: 0 };

function renderTabButton(props: BottomTabBarButtonProps) {
  return <PlatformPressable {...props} {...PRESS_FEEDBACK} />;
}

export function TabNavigator() {
  const { t } = useTranslation('tabs');
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadChatCount();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        title: t(route.name),
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: [styles.bar, { height: sizes.header + insets.bottom }],
        // The bar's height is fixed, so scaled labels would be clipped.
        tabBarAllowFontScaling: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'blurred']}
            tone={focused ? 'accent' : 'muted'}
            size={24}
          />
        ),
      })}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen
        name="Chat"
        getComponent={() => ChatListScreen}
        options={{ tabBarBadge: formatBadge(unreadCount) }}
      />
      <Tabs.Screen name="Wallet" getComponent={() => WalletScreen} />
      <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar, borderTopColor: colors.divider },
  label: { ...typography.micro, fontFamily: fontFamilies.bold },
  badge: {
    end: -spacing.sm,
    fontSize: typography.micro.fontSize,
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontFamily: fontFamilies.bold,
  },
});
