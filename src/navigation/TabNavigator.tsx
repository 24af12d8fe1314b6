import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { AccountScreen } from '../screens/AccountScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { LiveSetupsScreen } from '../screens/LiveSetupsScreen';
import { SoundsScreen } from '../screens/SoundsScreen';
import { ToolsScreen } from '../screens/ToolsScreen';
import type { TabParamList } from './routes';
import { renderTabLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  // Live Setups offers to resume a performance during which the app was killed.
  const canResume = Boolean(useRuntime().liveSession.resumeStore.getState().resumePoint);
  return (
    <Tab.Navigator
      initialRouteName={canResume ? 'Live' : 'Connect'}
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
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
