import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/AccountScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { LiveSetupsScreen } from '../screens/LiveSetupsScreen';
import { SoundsScreen } from '../screens/SoundsScreen';
import { ToolsScreen } from '../screens/ToolsScreen';
import type { TabParamList } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Connect" component={ConnectScreen} />
      <Tab.Screen name="Sounds" component={SoundsScreen} />
      <Tab.Screen name="Live" component={LiveSetupsScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
