import {ThemeProvider as ControlsTheme, createTheme} from '@rneui/themed';
import type {CreateThemeOptions} from '@rneui/themed';
import React, {useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import {TOUCH_TARGET, tokensFor} from './tokens';
import type {Tokens} from './tokens';

function controlsTheme(tokens: Tokens): CreateThemeOptions {
  const colors = {
    primary: tokens.accent,
    secondary: tokens.accent,
    divider: tokens.line,
  };
  return createTheme({
    mode: tokens.dark ? 'dark' : 'light',
    lightColors: colors,
    darkColors: colors,
    components: {
      Button: {
        radius: 8,
        buttonStyle: {
          minHeight: TOUCH_TARGET,
          minWidth: 64,
          paddingHorizontal: 14,
        },
        disabledTitleStyle: {color: tokens.secondText},
      },
      Card: {
        containerStyle: {
          margin: 10,
          borderRadius: 10,
          backgroundColor: tokens.card,
          borderColor: tokens.line,
        },
      },
    },
  });
}

/** One token table feeds both the stock controls and the styled screens. */
export function Themed({children}: React.PropsWithChildren): React.JSX.Element {
  const tokens = tokensFor(useColorScheme());
  const controls = useMemo(() => controlsTheme(tokens), [tokens]);
  return (
    <ThemeProvider theme={tokens}>
      <ControlsTheme theme={controls}>
        <StatusBar barStyle={tokens.dark ? 'light-content' : 'dark-content'} />
        {children}
      </ControlsTheme>
    </ThemeProvider>
  );
}
