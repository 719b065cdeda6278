import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Centred} from './layout';

export function Waiting(): React.JSX.Element {
  const {t} = useTranslation();
  const {accentText} = useTheme();
  return (
    <Centred>
      <ActivityIndicator aria-label={t('loading')} color={accentText} />
    </Centred>
  );
}
