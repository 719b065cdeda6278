import React, {useMemo, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {contentOf, hasMarks} from '../../rules/note/note';
import {coversWords} from '../../rules/note/stickerSpot';
import {textBlocks} from '../../rules/note/textBlocks';
import type {Direction} from '../../rules/note/textBlocks';
import {fitText} from '../../rules/note/textFit';
import {wordBoxes} from '../../rules/note/wordBoxes';
import type {Note} from '../../types/note';
import {Label} from '../Label';
import {KeptSheet} from './KeptSheet';
import {isKnownSticker} from './stickerArt';

/** Its children stand right under the sheet. */
interface ReadableSheetProps extends React.PropsWithChildren {
  note: Note;
  side: number;
}

const BODY_TEXT = 16;

/** A kept sheet, and its words again as ordinary text where it shows them smaller than that, or not all. */
export function ReadableSheet({
  note,
  side,
  children,
}: ReadableSheetProps): React.JSX.Element {
  const {fontScale} = useWindowDimensions();
  const [overflows, setOverflows] = useState(false);
  const content = contentOf(note);
  const {size} = fitText({...content, isAlone: !hasMarks(content)});
  const isSmall = size * side < BODY_TEXT * fontScale;
  const isCovered = useMemo(() => {
    const drawn = content.stickers.filter(each =>
      isKnownSticker(each.stickerId),
    );
    const words = drawn.length > 0 ? wordBoxes(content) : [];
    return drawn.some(sticker => coversWords(sticker, words));
  }, [content]);
  return (
    <>
      <KeptSheet note={note} side={side} onOverflow={setOverflows} />
      {children}
      {(isSmall || overflows || isCovered) && (
        // Screen readers have had the words from the sheet.
        <View testID="plain-text" aria-hidden style={{width: side}}>
          {textBlocks(note.text).map(({text, direction}, index) => (
            <Block key={index} $size={BODY_TEXT} $direction={direction}>
              {text}
            </Block>
          ))}
        </View>
      )}
    </>
  );
}

const Block = styled(Label)<{$direction: Direction}>`
  text-align: ${({$direction}) => ($direction === 'rtl' ? 'right' : 'left')};
`;
