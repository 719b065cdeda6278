import {useNavigation} from '@react-navigation/native';
import React, {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {HandwritingContext, Handwritten} from '../components/Handwritten';
import {SafeScreen} from '../components/layout';
import {TitleBar} from '../components/TitleBar';

/** A screen that is all about a sheet waits for the fonts, with a way back. */
export function HandwrittenRoute({
  children,
}: React.PropsWithChildren): React.ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useContext(HandwritingContext) === 'ready' ? (
    children
  ) : (
    <SafeScreen>
      <TitleBar title={t('appName')} onBack={navigation.goBack} />
      <Handwritten />
    </SafeScreen>
  );
}
