import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {SafeScreen} from '../../components/layout';
import {TextButton} from '../../components/TextButton';
import {TitleBar} from '../../components/TitleBar';
import type {RootScreenProps} from '../../navigation/types';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {changeLock} from '../../store/thunks/lock';
import type {NewLock} from '../../store/thunks/lock';
import {ExportRow} from './ExportRow';
import {Section} from './Section';
import {CodeCheck} from '../lock/CodeCheck';
import {NewCode} from '../lock/NewCode';

/** A first lock starts with the warning; any other change starts with the current code. */
export function LockSetupScreen({
  navigation,
  route,
}: RootScreenProps<'LockSetup'>): React.JSX.Element {
  const {lockType} = route.params;
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const [current] = useState(
    useDiarySelector(state => state.settings.lockType),
  );
  const [isAdmitted, setIsAdmitted] = useState(false);

  async function apply(lock: NewLock): Promise<void> {
    await dispatch(changeLock(lock, navigation.isFocused));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SafeScreen>
      <TitleBar title={t('lock.title')} onBack={navigation.goBack} />
      {isAdmitted && lockType !== 'off' ? (
        <NewCode
          kind={lockType}
          onChosen={code => apply({kind: lockType, code})}
        />
      ) : current !== 'off' ? (
        <CodeCheck
          kind={current}
          onPass={() =>
            lockType === 'off' ? apply(null) : setIsAdmitted(true)
          }
        />
      ) : (
        <ScrollView>
          <Section title={t('lock.warningTitle')}>
            <Warning>{t('lock.warning')}</Warning>
            <ExportRow testID="export-first" />
          </Section>
          <Footer>
            <TextButton
              testID="confirm"
              kind="primary"
              title={t('lock.continue')}
              actsOnce
              onPress={() => setIsAdmitted(true)}
            />
          </Footer>
        </ScrollView>
      )}
    </SafeScreen>
  );
}

const Warning = styled(Label)`
  padding: 0 15px 15px;
`;

const Footer = styled.View`
  padding: 16px 10px;
`;
