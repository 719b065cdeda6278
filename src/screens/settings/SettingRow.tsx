import {ListItem} from '@rneui/themed';
import React from 'react';
import {StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import type {GlyphName} from '../../components/Glyph';
import {Label} from '../../components/Label';

interface SettingRowProps extends React.PropsWithChildren {
  title: string;
  icon?: GlyphName;
  subtitle?: string;
  /** Makes the row one option of several. */
  chosen?: boolean;
  /** In place of the chevron. */
  control?: React.ReactNode;
  disabled?: boolean;
  onPress?(): void;
  testID?: string;
}

const dimWhenPressed: PressableProps['style'] = ({pressed}) =>
  pressed && styles.pressed;

export function SettingRow({
  title,
  icon,
  subtitle,
  chosen,
  control,
  disabled,
  onPress,
  testID,
  children,
}: SettingRowProps): React.JSX.Element {
  const isOption = chosen !== undefined;
  const tone = disabled ? 'secondText' : 'accentText';
  const pressable = onPress && {
    onPress,
    disabled,
    role: isOption ? ('radio' as const) : ('button' as const),
    'aria-checked': chosen,
    // With `onPress` the row is a Pressable, though its types don't say so.
    style: dimWhenPressed as StyleProp<ViewStyle>,
  };
  return (
    <ListItem
      {...pressable}
      testID={testID}
      topDivider
      pad={14}
      containerStyle={styles.row}>
      {icon && <Glyph name={icon} tone={tone} />}
      <Texts>
        <Label $tone={disabled ? 'secondText' : 'text'}>{title}</Label>
        {children}
        {subtitle && (
          <Label $size={14} $tone="secondText">
            {subtitle}
          </Label>
        )}
      </Texts>
      {control ??
        (isOption ? (
          <Glyph
            name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            tone={chosen ? 'accentText' : 'secondText'}
          />
        ) : (
          !disabled && <Glyph name="chevron-right" tone="secondText" />
        ))}
    </ListItem>
  );
}

const Texts = styled.View`
  flex: 1;
  gap: 4px;
`;

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 15,
    paddingVertical: 12,
    backgroundColor: 'transparent',
  },
  pressed: {opacity: 0.55},
});
