import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ParentHomeScreen } from '@/features/parents/screens/ParentHomeScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { AddStudentButton } from '@/features/students/components/AddStudentButton';
import { RosterScreen } from '@/features/students/screens/RosterScreen';
import { SeenBehindSheet } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { colors } from '@/lib/theme/tokens';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 64;
const SHEETS = ['AddStudent', 'LinkChild'];

const tab = (title: string, icon: 'people' | 'settings'): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={focused ? colors.brand : colors.muted} />
  ),
  tabBarLabel: ({ focused }) => (
    <Text variant="small" medium={focused} color={focused ? 'brand' : 'muted'} maxFontSizeMultiplier={1.2}>
      {title}
    </Text>
  ),
});

const teachersBar = (props: BottomTabBarProps) => (
  <View>
    <BottomTabBar {...props} />
    <AddStudentButton />
  </View>
);

export function HomeTabs() {
  const { t } = useTranslation();
  const isParent = useSettings(({ account }) => account?.role === 'parent');
  const insets = useSafeAreaInsets();
  const underSheet = useNavigationState(({ routes }) => SHEETS.includes(routes.at(-1)!.name));
  return (
    <SeenBehindSheet value={underSheet}>
      <Tabs.Navigator
        tabBar={isParent ? undefined : teachersBar}
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
        }}
      >
        {isParent ? (
          <Tabs.Screen
            name="Children"
            component={ParentHomeScreen}
            options={tab(t('tabs.children'), 'people')}
          />
        ) : (
          <Tabs.Screen name="Students" component={RosterScreen} options={tab(t('tabs.students'), 'people')} />
        )}
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={tab(t('tabs.settings'), 'settings')}
        />
      </Tabs.Navigator>
    </SeenBehindSheet>
  );
}
