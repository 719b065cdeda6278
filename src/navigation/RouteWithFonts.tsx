import {useNavigation} from '@react-navigation/native';
import React, {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FontStatusContext,
  WhenFontsLoaded,
} from '../components/WhenFontsLoaded';
import {SafeScreen} from '../components/layout';
import {TitleBar} from '../components/TitleBar';

/** A screen that is all about a sheet waits for the fonts, with a way back. */
export function RouteWithFonts({
  children,
}: React.PropsWithChildren): React.ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useContext(FontStatusContext) === 'ready' ? (
    children
  ) : (
    <SafeScreen>
      <TitleBar title={t('appName')} onBack={navigation.goBack} />
      <WhenFontsLoaded />
    </SafeScreen>
  );
}
