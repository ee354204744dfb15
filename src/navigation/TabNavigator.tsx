import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BadgesScreen } from '../screens/badges/BadgesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { SwipeScreen } from '../screens/swipe/SwipeScreen';
import { DrawerLayout } from './DrawerLayout';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const TabNavigator = ({
  route,
}: RootScreenProps<'Tabs'>): ReactElement => {
  const tabName = getFocusedRouteNameFromRoute(route) ?? 'Swipe';
  return (
    <DrawerLayout isEdgeSwipeEnabled={tabName === 'Swipe'}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={renderScreenLayout}
      >
        <Tab.Screen
          name="Swipe"
          component={SwipeScreen}
          // It opens unsubscribe prompts while another tab has focus.
          options={{ freezeOnBlur: false }}
        />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Badges" component={BadgesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </DrawerLayout>
  );
};
