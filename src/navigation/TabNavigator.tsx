import CompassIcon from '@hugeicons/core-free-icons/CompassIcon';
import LibraryIcon from '@hugeicons/core-free-icons/LibraryIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { IconSource } from '@/components/Icon';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { RecommendationsScreen } from '@/features/recommendations/screens/RecommendationsScreen';
import { useBackgroundLookups } from '@/features/scanner/hooks/useBackgroundLookups';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useIncomingLinks } from '@/features/sharing/hooks/useIncomingLinks';
import { useConflictToast } from '@/features/sync/hooks/useConflictToast';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Library: LibraryIcon,
  Search: Search01Icon,
  Recommendations: CompassIcon,
  Settings: Settings01Icon,
};

export function TabNavigator(): ReactElement {
  // These navigate, so they run here, in the one screen that is always mounted.
  useBackgroundLookups();
  useIncomingLinks();
  useConflictToast();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar icons={TAB_ICONS} {...tabBarProps} />}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Recommendations" component={RecommendationsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
