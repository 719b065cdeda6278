import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Prompt} from '../../components/Prompt';
import {LANGUAGE_NAMES} from '../../i18n';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {choosePreference} from '../../store/thunks/saving';
import type {Settings} from '../../types/settings';
import {SettingRow} from './SettingRow';

export function LanguagePrompt({
  onClose,
}: {
  onClose(): void;
}): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const current = useDiarySelector(state => state.settings.language);
  const names = {system: t('language.system'), ...LANGUAGE_NAMES};
  return (
    <Prompt
      title={t('language.title')}
      onDismiss={onClose}
      dismissTitle={t('cancel')}>
      <Options role="radiogroup" aria-label={t('language.title')}>
        {(Object.keys(names) as Settings['language'][]).map(language => (
          <SettingRow
            key={language}
            testID={`language-${language}`}
            title={names[language]}
            chosen={language === current}
            onPress={() => {
              dispatch(choosePreference({language}));
              onClose();
            }}
          />
        ))}
      </Options>
    </Prompt>
  );
}

const Options = styled.View`
  margin: 0 -15px;
`;
