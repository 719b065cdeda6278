import React from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import styled from 'styled-components/native';
import {TOUCH_TARGET} from '../theme/tokens';
import {useGuardedPress} from './TapGuard';
import type {ActsOnce} from './TapGuard';

export interface TappableProps extends Omit<PressableProps, 'style'>, ActsOnce {
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized button that dims while it is pressed. */
export const Tappable = ({
  style,
  onPress,
  actsOnce,
  ...rest
}: TappableProps): React.JSX.Element => (
  <Pressable
    role="button"
    {...rest}
    onPress={useGuardedPress(onPress, actsOnce)}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

/** Words beside an icon. */
export const InlineButton = styled(Tappable)`
  flex-direction: row;
  flex-shrink: 1;
  gap: 3px;
`;

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.55},
  disabled: {opacity: 0.38},
});
