import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMaxTabLabelScale } from '@/components/ui/useMaxTabLabelScale';
import { useUnreadSummary } from '@/features/notifications/notificationQueries';
import type { ColorToken } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { renderScreenLayout } from './renderScreenLayout';
import { useTabBarHeight } from './useTabBarHeight';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.explore', icon: 'explore' },
  { routeName: 'map', labelKey: 'tabs.map', icon: 'map' },
  { routeName: 'plan', labelKey: 'tabs.plan', icon: 'checklist' },
  { routeName: 'community', labelKey: 'tabs.community', icon: 'groups' },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: 'person' },
] as const;

const UNREAD_DOT_STYLE = { top: 0, end: 0, height: 10, minWidth: 10 };

function getTabColor(isFocused: boolean): ColorToken {
  return isFocused ? 'accentText' : 'textSecondary';
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation(['common', 'notifications']);
  const { colors } = useTheme();
  const count = useUnreadSummary()?.unreadCount ?? 0;
  const unreadOptions = count > 0 && {
    // A dot: a number would precede the label in the visible text that voice control matches.
    tabBarBadge: '',
    tabBarBadgeStyle: { ...UNREAD_DOT_STYLE, backgroundColor: colors.danger },
    tabBarAccessibilityLabel: `${t('tabs.profile')}, ${t('notifications:unreadCount', { count })}`,
  };
  const height = useTabBarHeight();
  const maxLabelScale = useMaxTabLabelScale();
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Tabs
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        // Items are sized by their labels: five equal widths truncate the longest one on a phone.
        tabBarItemStyle: {
          // The default of 1 overrides `flexBasis` on native, and 0 collapses the button on the web.
          flex: undefined,
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: 'auto',
          minWidth: MIN_TOUCH_TARGET,
        },
        tabBarStyle: { height, paddingHorizontal, paddingTop: spacing.xxs },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            ...(routeName === 'profile' && unreadOptions),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={getTabColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="micro"
                color={getTabColor(focused)}
                numberOfLines={1}
                maxFontSizeMultiplier={maxLabelScale}
                style={{ fontWeight: focused ? '700' : '500' }}
              >
                {t(labelKey)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
