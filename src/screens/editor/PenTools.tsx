import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Column, Row} from '../../components/layout';
import {PaperChip} from '../../components/PaperChip';
import {PEN_WIDTHS} from '../../rules/note/stroke';
import type {Pen} from '../../rules/note/stroke';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import type {Paper} from '../../theme/papers';
import {TOUCH_TARGET} from '../../theme/tokens';
import {useIsLargeText} from '../../components/useIsLargeText';

interface PenToolsProps {
  pen: Pen;
  paper: Paper;
  canUndo: boolean;
  isCompact: boolean;
  onChange(pen: Pen): void;
}

const INKS = ['black', 'red', 'blue', 'green'] as const;
const WIDE = {flexGrow: 2};

export const PenTools = memo(
  ({pen, paper, canUndo, isCompact, onChange}: PenToolsProps) => {
    const {t} = useTranslation();
    const theme = useTheme();
    const dispatch = useDiaryDispatch();
    const labelled = useIsLargeText() && WIDE;
    const tier = {minHeight: isCompact ? TOUCH_TARGET : 52};
    const undo = (): boolean =>
      dispatch(editDraft(({drawing}) => ({drawing: drawing.slice(0, -1)})));
    return (
      <Column $gap={isCompact ? 4 : 8}>
        <Tier $gap={8} style={tier}>
          {INKS.map((ink, color) => (
            <PenChoice
              key={ink}
              testID={`ink-${color}`}
              aria-label={t(`pen.${ink}`)}
              aria-checked={color === pen.color && !pen.eraser}
              onPress={() => onChange({...pen, color, eraser: false})}>
              <PaperChip paper={paper} size={34}>
                <Mark $color={paper.inks[color]} $width={18} $height={18} />
              </PaperChip>
            </PenChoice>
          ))}
        </Tier>
        <Tier $gap={8} style={tier}>
          {PEN_WIDTHS.map((width, index) => (
            <PenChoice
              key={width}
              testID={`width-${width}`}
              aria-label={t(index === 0 ? 'pen.thin' : 'pen.thick')}
              aria-checked={width === pen.width}
              onPress={() => onChange({...pen, width})}>
              <Mark
                $color={theme.text}
                $width={34}
                $height={index === 0 ? 3 : 8}
              />
            </PenChoice>
          ))}
          <PenChoice
            testID="eraser"
            style={labelled}
            role="switch"
            aria-checked={pen.eraser}
            onPress={() => onChange({...pen, eraser: !pen.eraser})}>
            <Rubber />
            <Label $size={12} $centred>
              {t('pen.eraser')}
            </Label>
          </PenChoice>
          <PenChoice
            testID="undo"
            style={labelled}
            role="button"
            disabled={!canUndo}
            onPress={undo}>
            <Glyph name="undo" tone="text" size={20} />
            <Label $size={12} $centred>
              {t('pen.undo')}
            </Label>
          </PenChoice>
        </Tier>
      </Column>
    );
  },
);

const Tier = styled(Row)`
  align-items: stretch;
`;

const PenChoice = styled(Choice)`
  flex: 1;
`;

/** All border, which is what shows under forced colours. */
const Mark = styled.View<{$color: string; $width: number; $height: number}>`
  width: ${({$width}) => $width}px;
  height: ${({$height}) => $height}px;
  border-radius: ${({$height}) => $height / 2}px;
  border: ${({$height}) => $height / 2}px solid ${({$color}) => $color};
  background-color: ${({$color}) => $color};
`;

/** The icon font has no eraser. */
const Rubber = styled.View`
  width: 18px;
  height: 11px;
  margin: 4px 0 5px;
  border: 2px solid ${({theme}) => theme.text};
  border-right-width: 9px;
  border-radius: 3px;
  transform: rotate(-40deg);
`;
