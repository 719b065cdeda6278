import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {OWN_COLOURS} from '../inBrowser';
import {describeSheet} from './describeSheet';
import {KeptText} from './KeptText';
import type {KeptTextOptions} from './KeptText';
import {PaperFace} from './PaperFace';

interface NoteSheetProps extends KeptTextOptions, React.PropsWithChildren {
  /** A paper alone gives a bare sheet, for a note that is yet to be read. */
  content: SheetContent | Pick<SheetContent, 'paperColor'>;
  side: number;
  /** The editor's own, in place of the kept text. Screen readers then reach into the sheet. */
  words?: React.ReactNode;
}

/** A note's paper and words, at any size. Its ink and stickers come as children. */
export function NoteSheet({
  content,
  side,
  words,
  children,
  ...options
}: NoteSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const isWritten = 'text' in content;
  const spoken: ViewProps | false = isWritten && {
    testID: 'sheet',
    accessible: !words,
    role: words ? 'group' : 'img',
    'aria-label': describeSheet(words ? {...content, text: ''} : content, t),
  };
  return (
    <View
      testID="bare-sheet"
      {...spoken}
      style={{width: side, height: side, ...OWN_COLOURS}}>
      <PaperFace paper={PAPERS[content.paperColor]} side={side} />
      {isWritten &&
        (words ?? <KeptText content={content} side={side} {...options} />)}
      {children}
    </View>
  );
}
