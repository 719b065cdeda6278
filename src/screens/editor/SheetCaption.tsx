import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {MAX_CHARACTERS, countCharacters} from '../../rules/note/text';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';

export function SheetCaption({
  content,
}: {
  content: SheetContent;
}): React.JSX.Element {
  const {t} = useTranslation();
  const count = countCharacters(content.text);
  return (
    <Line>
      <Label testID="paper-name" $size={14} $bold aria-live="polite">
        {t(`paper.${PAPERS[content.paperColor].name}`)}
      </Label>
      <Label
        testID="char-count"
        $size={14}
        $tone={count < MAX_CHARACTERS ? 'secondText' : 'danger'}>
        {`${count}/${MAX_CHARACTERS}`}
      </Label>
    </Line>
  );
}

const Line = styled(Row)`
  justify-content: space-between;
  padding: 8px 16px 2px;
`;
