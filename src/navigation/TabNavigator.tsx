import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { TAB_BAR_HEIGHT } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { usePalette } from '../context/PaletteContext';
import type { TabRoutes } from '../types/navigation.type';
import CollectionsStackNavigator from './CollectionsStackNavigator';
import HistoryStackNavigator from './HistoryStackNavigator';
import ProfileStackNavigator from './ProfileStackNavigator';
import ScanStackNavigator from './ScanStackNavigator';

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(
  title: string,
  icon: 'barcode' | 'time' | 'bookmarks' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    // The library's default label on iOS is in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={color}
        size={size}
      />
    ),
  };
}

export default function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // A Spanish label needs the item's padding too on a 320-point screen.
        tabBarLabelStyle: { ...TEXT_STYLES.captionLabel, minWidth: 78 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      <Tab.Screen
        name="ScanTab"
        component={ScanStackNavigator}
        options={getTabOptions(t('scan.title'), 'barcode')}
      />
      <Tab.Screen
        name="HistoryTab"
        component={HistoryStackNavigator}
        options={getTabOptions(t('history.title'), 'time')}
      />
      <Tab.Screen
        name="CollectionsTab"
        component={CollectionsStackNavigator}
        options={getTabOptions(t('collections.title'), 'bookmarks')}
      />
      <Tab.Screen
        name="ProfileTab"
        component={ProfileStackNavigator}
        options={getTabOptions(t('profile.title'), 'person')}
      />
    </Tab.Navigator>
  );
}
