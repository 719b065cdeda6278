import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {StatusLabel} from '../../components/StatusLabel';
import {Row} from '../../components/layout';
import {MAX_CHARACTERS, countCharacters} from '../../rules/note/text';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';

export function CharacterCount({text}: {text: string}): React.JSX.Element {
  const count = countCharacters(text);
  return (
    <Count
      testID="char-count"
      $size={14}
      $tone={count < MAX_CHARACTERS ? 'secondText' : 'danger'}>
      {`${count}/${MAX_CHARACTERS}`}
    </Count>
  );
}

export function SheetCaption({
  content,
}: {
  content: SheetContent;
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Line>
      <StatusLabel testID="paper-name" $size={14} $bold>
        {t(`paper.${PAPERS[content.paperColor].name}`)}
      </StatusLabel>
      <CharacterCount text={content.text} />
    </Line>
  );
}

const Line = styled(Row)`
  justify-content: space-between;
  min-height: 22px;
`;

/** Wide enough for three digits, so that nothing beside it moves as it grows. */
const Count = styled(Label)`
  min-width: 62px;
  flex-shrink: 0;
  text-align: right;
`;
