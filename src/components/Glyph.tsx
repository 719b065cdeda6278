import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {MaterialIconsIconName} from '@react-native-vector-icons/material-icons/static';
import React from 'react';
import {useTheme} from 'styled-components/native';
import type {Tone} from './Label';

export type GlyphName = MaterialIconsIconName;

interface GlyphProps {
  name: GlyphName;
  tone?: Tone;
  /** For an icon on paper, where the theme's tones don't apply. */
  color?: string;
  size?: number;
}

/** An icon. The control around it carries the label. */
export function Glyph({
  name,
  tone = 'accentText',
  color,
  size = 24,
}: GlyphProps): React.JSX.Element {
  const theme = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme[tone]}
    />
  );
}
