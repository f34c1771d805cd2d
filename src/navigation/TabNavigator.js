import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '../screens/home/HomeScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="People" getComponent={() => require('../screens/people/PeopleScreen').default} />
      <Tab.Screen name="Completed" getComponent={() => require('../screens/CompletedScreen').default} />
      <Tab.Screen name="Settings" getComponent={() => require('../screens/settings/SettingsScreen').default} />
    </Tab.Navigator>
  );
}
