import React from 'react';
import {Glyph} from './Glyph';
import type {GlyphName} from './Glyph';
import type {Tone} from './Label';
import {Tappable} from './Tappable';
import type {TappableProps} from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: GlyphName;
  label: string;
  tone?: Tone;
}

export const IconButton = ({
  icon,
  label,
  tone,
  ...rest
}: IconButtonProps): React.JSX.Element => (
  <Tappable aria-label={label} {...rest}>
    <Glyph name={icon} tone={tone} />
  </Tappable>
);
