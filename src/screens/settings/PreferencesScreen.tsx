import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {TabScreen} from '../../components/layout';
import {LANGUAGE_NAMES} from '../../i18n';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {pickBackup} from '../../store/thunks/import';
import {AboutPrompt} from './AboutPrompt';
import {ExportRow} from './ExportRow';
import {LanguagePrompt} from './LanguagePrompt';
import {LockSection} from './LockSection';
import {Section} from './Section';
import {SettingRow} from './SettingRow';
import {withAndroidClause} from './withAndroidClause';

export function PreferencesScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const language = useDiarySelector(state => state.settings.language);
  const [prompt, setPrompt] = useState<'language' | 'about' | null>(null);
  const close = (): void => setPrompt(null);
  return (
    <TabScreen>
      <ScrollView contentContainerStyle={styles.cards}>
        <Section
          title={t('backup.title')}
          note={withAndroidClause(t, 'backup.deviceNote')}>
          <ExportRow testID="export" />
          <SettingRow
            testID="import"
            icon="file-download"
            title={t('import.title')}
            subtitle={t('import.subtitle')}
            onPress={() => dispatch(pickBackup())}
          />
        </Section>
        <LockSection />
        <Section title={t('general.title')}>
          <SettingRow
            testID="language"
            icon="language"
            title={t('language.title')}
            subtitle={
              language === 'system'
                ? t('language.system')
                : LANGUAGE_NAMES[language]
            }
            onPress={() => setPrompt('language')}
          />
          <SettingRow
            testID="about"
            icon="info-outline"
            title={t('about.title')}
            onPress={() => setPrompt('about')}
          />
        </Section>
      </ScrollView>
      {prompt === 'language' && <LanguagePrompt onClose={close} />}
      {prompt === 'about' && <AboutPrompt onClose={close} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cards: {paddingBottom: 10},
});
