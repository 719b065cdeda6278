import React from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeScreen} from '../components/layout';
import {ReadFailure} from '../components/ReadFailure';
import {ExportRow} from '../screens/settings/ExportRow';
import {Section} from '../screens/settings/Section';
import {failureOf} from '../store/failure';
import {Overlays} from './Overlays';

export function FailureScreen({
  children,
  ...failed
}: React.PropsWithChildren<
  React.ComponentProps<typeof ReadFailure>
>): React.JSX.Element {
  return (
    <SafeScreen testID="failure-screen">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <ReadFailure {...failed} />
        {children}
      </ScrollView>
    </SafeScreen>
  );
}

/** In place of a screen that threw. */
export function Thrown({
  error,
  resetErrorBoundary,
  children,
}: React.PropsWithChildren<FallbackProps>): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <FailureScreen
      title={t('launch.screenFailed')}
      failure={failureOf(error)}
      onRetry={() => resetErrorBoundary()}>
      {children}
    </FailureScreen>
  );
}

/** Past the lock, the notes can still be taken out. */
export function ThrownWithExport(props: FallbackProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Overlays>
      <Thrown {...props}>
        <Section title={t('backup.title')}>
          <ExportRow testID="export" />
        </Section>
      </Thrown>
    </Overlays>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: 10},
});
