import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import FavoritesScreen from '../screens/FavoritesScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { colors } from '../theme';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator();

const tabOptions = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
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
        name="Favorites"
        component={FavoritesScreen}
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

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
