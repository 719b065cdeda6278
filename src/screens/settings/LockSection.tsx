import {useNavigation} from '@react-navigation/native';
import {Switch} from '@rneui/themed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {choosePreference} from '../../store/thunks/saving';
import {useIsEnrolled} from '../lock/useIsEnrolled';
import {Section} from './Section';
import {SettingRow} from './SettingRow';
import {withAndroidClause} from './withAndroidClause';

const LOCKS = [
  ['off', 'lock-open'],
  ['passcode', 'dialpad'],
  ['pattern', 'pattern'],
] as const;

export function LockSection(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();
  const current = useDiarySelector(state => state.settings.lockType);
  const biometricEnabled = useDiarySelector(
    state => state.settings.biometricEnabled,
  );
  const isEnrolled = useIsEnrolled();
  const isOn = current !== 'off';
  const obstacle = !isEnrolled
    ? withAndroidClause(t, 'lock.biometricMissing')
    : !isOn
    ? t('lock.biometricNeedsCode')
    : undefined;
  // One that is on can always be turned off, even with its enrolment gone.
  const isDisabled = obstacle !== undefined && !biometricEnabled;

  return (
    <Section
      title={t('lock.title')}
      note={`${t('lock.warningTitle')}\n${t('lock.warning')}`}>
      {LOCKS.map(([lockType, icon]) => (
        <SettingRow
          key={lockType}
          testID={`lock-${lockType}`}
          icon={icon}
          title={t(`lock.${lockType}`)}
          chosen={lockType === current}
          onPress={() =>
            lockType !== current && navigation.navigate('LockSetup', {lockType})
          }
        />
      ))}
      {isOn && (
        <SettingRow
          testID="change-code"
          icon="key"
          title={t('lock.change')}
          onPress={() => navigation.navigate('LockSetup', {lockType: current})}
        />
      )}
      <SettingRow
        icon="fingerprint"
        title={t('lock.biometric')}
        subtitle={obstacle}
        disabled={isDisabled}
        control={
          <Switch
            testID="biometric"
            aria-label={t('lock.biometric')}
            value={biometricEnabled}
            disabled={isDisabled}
            style={isDisabled && styles.unavailable}
            onValueChange={value => {
              dispatch(choosePreference({biometricEnabled: value}));
            }}
          />
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  unavailable: {opacity: 0.5},
});
