import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { TARGET, TYPE } from '@/constants/layout';
import { useSignedIn } from '@/context/session-context';
import { useColors } from '@/context/theme-context';
import { ManageScreen } from './manage/manage-screen';
import { screenLayout } from './screen-layout';
import { SearchScreen } from './search/search-screen';
import { SettingsScreen } from './settings/settings-screen';
import { TaskListScreen } from './tasks/task-list-screen';

const Tab = createBottomTabNavigator();

function icon(name: 'list' | 'search' | 'briefcase' | 'settings'): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? name : `${name}-outline`} size={24} ink={focused ? 'accent' : 'quiet'} />
    ),
  };
}

export function Tabs(): ReactNode {
  const { member } = useSignedIn();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    freezeOnBlur: true,
    tabBarInactiveTintColor: useColors().quiet,
    tabBarLabelStyle: { ...TYPE.label, fontFamily: 'System' },
    tabBarStyle: { height: TARGET.loop + useSafeAreaInsets().bottom },
  };
  return (
    <Tab.Navigator screenLayout={screenLayout} screenOptions={options}>
      <Tab.Screen name="Tasks" component={TaskListScreen} options={icon('list')} />
      <Tab.Screen name="Search" component={SearchScreen} options={icon('search')} />
      {member.role === 'supervisor' && (
        <Tab.Screen name="Manage" component={ManageScreen} options={icon('briefcase')} />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} options={icon('settings')} />
    </Tab.Navigator>
  );
}
