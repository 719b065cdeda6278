import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {GlyphName} from '../../components/Glyph';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout';
import type {StickerChange} from '../../rules/note/sticker';
import type {StickerEditing} from './useStickers';

const STEP = 0.05;

const NUDGES = [
  ['smaller', 'zoom-out', {scaleBy: 0.8}],
  ['larger', 'zoom-in', {scaleBy: 1.25}],
  ['turn', 'rotate-right', {turnBy: 15}],
  ['left', 'arrow-back', {moveX: -STEP}],
  ['up', 'arrow-upward', {moveY: -STEP}],
  ['down', 'arrow-downward', {moveY: STEP}],
  ['right', 'arrow-forward', {moveX: STEP}],
] as const satisfies [string, GlyphName, StickerChange][];

/** A tap for everything that a gesture does to the selected sticker. */
export function StickerTools({
  stickers,
}: {
  stickers: StickerEditing;
}): React.JSX.Element {
  const {t} = useTranslation();
  const disabled = stickers.selected < 0;
  return (
    <Row>
      {NUDGES.map(([name, icon, change]) => (
        <Nudge
          key={name}
          testID={`placed-${name}`}
          icon={icon}
          label={t(`placed.${name}`)}
          tone="text"
          disabled={disabled}
          onPress={() => {
            stickers.hold(change);
            stickers.release();
          }}
        />
      ))}
      <Nudge
        testID="placed-delete"
        icon="delete-outline"
        label={t('placed.delete')}
        tone="danger"
        disabled={disabled}
        onPress={() => stickers.remove(stickers.selected)}
      />
    </Row>
  );
}

const Nudge = styled(IconButton)`
  flex: 1;
  min-width: 0;
`;
