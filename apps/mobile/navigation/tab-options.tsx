import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icon-names';
import { i18n } from '@/lib/i18n';

type TabName = 'Home' | 'Entries' | 'Reports' | 'Budget' | 'Pet';

export function getTabOptions(name: TabName, icon: IconName): BottomTabNavigationOptions {
  const title = i18n.t(`app:tabs.${name}`);
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  };
}
