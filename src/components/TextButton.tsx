import {Button} from '@rneui/themed';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useGuardedPress} from './TapGuard';
import type {ActsOnce} from './TapGuard';

export interface TextButtonProps extends ActsOnce {
  title: string;
  onPress(): void;
  kind?: 'plain' | 'primary' | 'danger';
  disabled?: boolean;
  testID?: string;
}

export function TextButton({
  kind = 'plain',
  onPress,
  actsOnce,
  ...rest
}: TextButtonProps): React.JSX.Element {
  const theme = useTheme();
  const color = {
    plain: theme.accentText,
    primary: theme.onAccent,
    danger: theme.danger,
  }[kind];
  return (
    <Button
      {...rest}
      onPress={useGuardedPress(onPress, actsOnce)}
      type={kind === 'primary' ? 'solid' : 'clear'}
      containerStyle={styles.container}
      titleStyle={[styles.title, {color}]}
      disabledStyle={
        kind === 'primary' ? {backgroundColor: theme.line} : styles.faded
      }
    />
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  title: {fontSize: 16, fontWeight: '600', flexShrink: 1},
  faded: {opacity: 0.6},
});
