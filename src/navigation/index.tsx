import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {memo, useMemo} from 'react';
import {useTheme} from 'styled-components/native';
import {useTapGuard} from '../components/TapGuard';
import {DayViewerScreen} from '../screens/calendar/DayViewerScreen';
import {EditorScreen} from '../screens/editor/EditorScreen';
import {FoldHost} from '../screens/jar/FoldHost';
import {LockSetupScreen} from '../screens/settings/LockSetupScreen';
import {useDevice} from '../store/hooks';
import {RouteWithFonts} from './RouteWithFonts';
import {HomeTabs} from './HomeTabs';
import type {RootRouteParams} from './types';
import {useBrowserBack} from './useBrowserBack';

const Stack = createNativeStackNavigator<RootRouteParams>();

// A full-screen modal within the stack: one that iOS presents could stay over the lock screen,
// or refuse to close with its dialog. It fades, so that the fold behind is seen from its start.
const EDITOR = {
  animation: 'fade',
  animationDuration: 150,
  gestureEnabled: false,
} as const;

const withFonts = ({children}: React.PropsWithChildren): React.JSX.Element => (
  <RouteWithFonts>{children}</RouteWithFonts>
);

export const RootRoutes = memo(() => {
  const {dark, background, card, text, line, accentText} = useTheme();
  const raiseGuard = useTapGuard();
  const {restoreFocus} = useDevice();
  const container = useBrowserBack();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background,
        card,
        text,
        border: line,
        primary: accentText,
      },
    }),
    [dark, background, card, text, line, accentText],
  );
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{enabled: false}}>
      <FoldHost>
        <Stack.Navigator
          screenOptions={{headerShown: false}}
          screenListeners={{
            blur: raiseGuard,
            beforeRemove: raiseGuard,
            focus: restoreFocus,
          }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            layout={withFonts}
            options={EDITOR}
          />
          <Stack.Screen
            name="Day"
            component={DayViewerScreen}
            layout={withFonts}
            options={{fullScreenGestureEnabled: false}}
          />
          <Stack.Screen
            name="LockSetup"
            component={LockSetupScreen}
            options={{gestureEnabled: false}}
          />
        </Stack.Navigator>
      </FoldHost>
    </NavigationContainer>
  );
});
