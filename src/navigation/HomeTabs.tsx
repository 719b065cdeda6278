import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';
import {Glyph} from '../components/Glyph';
import type {GlyphName} from '../components/Glyph';
import {DaysScreen} from '../screens/calendar/DaysScreen';
import {JarScreen} from '../screens/jar/JarScreen';
import {PreferencesScreen} from '../screens/settings/PreferencesScreen';
import {JarIcon} from './JarIcon';
import type {HomeTabRoutes} from './types';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

const ICON_HEIGHT = 40;
const LABEL_HEIGHT = 18;

// At 200%, a label needs the padding of its tab as well.
const LABEL = {
  fontSize: 12,
  lineHeight: LABEL_HEIGHT,
  marginHorizontal: -10,
  maxWidth: '120%',
} as const;

const iconOf =
  (name: GlyphName): BottomTabNavigationOptions['tabBarIcon'] =>
  ({color}) =>
    <Glyph name={name} color={String(color)} />;

export function HomeTabs(): React.JSX.Element {
  const {t} = useTranslation();
  const theme = useTheme();
  const {fontScale} = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();
  const tab = (
    name: 'jar' | 'calendar' | 'settings',
    tabBarIcon: BottomTabNavigationOptions['tabBarIcon'],
  ): BottomTabNavigationOptions => ({
    title: t(`tab.${name}`),
    // Without it, iOS reads "tab, 1 of 3" in English.
    tabBarAccessibilityLabel: t(`tab.${name}`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon,
  });
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.accentText,
        tabBarInactiveTintColor: theme.secondText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: LABEL,
        tabBarStyle: {height: ICON_HEIGHT + LABEL_HEIGHT * fontScale + bottom},
      }}>
      <Tabs.Screen
        name="Jar"
        component={JarScreen}
        options={tab('jar', JarIcon)}
      />
      <Tabs.Screen
        name="Days"
        component={DaysScreen}
        options={tab('calendar', iconOf('calendar-today'))}
      />
      <Tabs.Screen
        name="Preferences"
        component={PreferencesScreen}
        options={tab('settings', iconOf('settings'))}
      />
    </Tabs.Navigator>
  );
}
