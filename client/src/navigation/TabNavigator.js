import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import FavouritesScreen from '../screens/FavouritesScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { styles, TAB_BAR_HEIGHT } from '../styles/shell/TabNavigator.styles';
import { colors } from '../theme';

const Tab = createBottomTabNavigator();

const tabOptions = (name, icon) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export default function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.detail,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="Search" component={SearchScreen} options={tabOptions('Search', 'search')} />
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={tabOptions('Favourites', 'star')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
