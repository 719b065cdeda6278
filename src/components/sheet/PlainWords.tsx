import React from 'react';
import {View, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../Label';
import {textBlocks} from '../../rules/note/textBlocks';
import type {Direction} from '../../rules/note/textBlocks';
import {fittedTextSize} from '../../rules/note/textFit';
import type {Note} from '../../types/note';

interface PlainWordsProps {
  note: Note;
  side: number;
}

const BODY_TEXT = 16;

/** A note's words as ordinary text, where the sheet shows them smaller than that. Screen readers have had them from the sheet. */
export function PlainWords({note, side}: PlainWordsProps): React.ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    fittedTextSize(note) * side < BODY_TEXT * fontScale && (
      <View testID="plain-text" aria-hidden style={{width: side}}>
        {textBlocks(note.text).map(({text, direction}, index) => (
          <Block key={index} $size={BODY_TEXT} $direction={direction}>
            {text}
          </Block>
        ))}
      </View>
    )
  );
}

const Block = styled(Label)<{$direction: Direction}>`
  text-align: ${({$direction}) => ($direction === 'rtl' ? 'right' : 'left')};
`;
