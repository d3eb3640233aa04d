import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParamList } from './types';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { Icon } from '../ui/Icon';
import { BellIcon, HistoryIcon, SearchIcon } from '../ui/icons';
import { textVariants, useColors } from '../ui/theme';

const TAB_ICONS = { Search: SearchIcon, History: HistoryIcon, Alerts: BellIcon };
const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        // The default label on iOS is in English whatever the language.
        tabBarAccessibilityLabel: t('tabs.accessibilityLabel', { name: t(`tabs.${route.name}`) }),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} size={24} color={focused ? 'link' : 'textSecondary'} />
        ),
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [textVariants.tabLabel, { fontFamily: 'System' }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
      })}
    >
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
