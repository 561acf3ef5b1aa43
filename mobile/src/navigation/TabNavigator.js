import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import { tabComponents } from './routeRegistry';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  Discover: 'volleyball',
  Courts: 'map-marker-outline',
  Coaches: 'whistle-outline',
  Rankings: 'podium-gold',
  Profile: 'account-circle-outline',
};

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(TAB_ICONS)
        .filter(([name]) => tabComponents[name])
        .map(([name, iconName]) => (
          <Tab.Screen
            key={name}
            name={name}
            component={tabComponents[name]}
            options={{ title: name, tabBarIconName: iconName }}
          />
        ))}
    </Tab.Navigator>
  );
}
