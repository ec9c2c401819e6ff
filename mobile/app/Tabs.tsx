import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon } from '@/components/ui';
import type { TabRoutes } from '@/constants/routes';
import { useTheme } from '@/context/theme';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import Chats from './routes/Chats';
import Discover from './routes/Discover';
import Me from './routes/Me';
import Views from './routes/Views';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

const createTabOptions = (
  label: string,
  icon: 'layers' | 'eye' | 'chatbubbles' | 'person',
  unreadCount = 0,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: unreadCount > 0 ? `${label}, ${unreadCount} unread` : label,
  tabBarIcon: ({ focused }) => (
    <View aria-hidden>
      <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'foreground' : 'muted'} />
      <View className="absolute -top-1 left-4 w-12 items-start">
        <Badge count={unreadCount} />
      </View>
    </View>
  ),
});

export function Tabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2, elevation: 0 },
      }}
    >
      <Tab.Screen name="Discover" component={Discover} options={createTabOptions('Discover', 'layers')} />
      <Tab.Screen name="Views" component={Views} options={createTabOptions('Views', 'eye')} />
      <Tab.Screen
        name="Chats"
        component={Chats}
        options={createTabOptions('Chats', 'chatbubbles', unreadCount)}
      />
      <Tab.Screen name="Me" component={Me} options={createTabOptions('Me', 'person')} />
    </Tab.Navigator>
  );
}
