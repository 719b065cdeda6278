import React from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {TOUCH_TARGET} from '../theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A thumb-sized button that dims while it is pressed. */
export const Tappable = ({
  style,
  ...rest
}: TappableProps): React.JSX.Element => (
  <Pressable
    role="button"
    {...rest}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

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
