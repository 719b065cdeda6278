import {useNavigation} from '@react-navigation/native';
import {FAB} from '@rneui/themed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {useDiaryDispatch} from '../../store/hooks';
import {openDraft} from '../../store/thunks/draft';

export function JarFooter({hasNotes}: {hasNotes: boolean}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();

  function write(): void {
    dispatch(openDraft());
    navigation.navigate('Editor');
  }

  return (
    <Footer $gap={16}>
      <Hint $size={14} $tone="secondText">
        {hasNotes && t('jar.lidHint')}
      </Hint>
      <FAB
        testID="new-note"
        aria-label={t('jar.newNote')}
        icon={<Glyph name="add" tone="onAccent" />}
        onPress={write}
      />
    </Footer>
  );
}

const Footer = styled(Row)`
  padding: 0 20px 20px;
`;

const Hint = styled(Label)`
  flex: 1;
`;
