import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextKey} from '../../i18n/texts';
import {useDiaryDispatch} from '../../store/hooks';
import {tryCode} from '../../store/thunks/lock';
import type {CodeKind} from '../../types/settings';
import {CodeEntry} from './CodeEntry';
import {usePause} from './usePause';

interface CodeCheckProps extends React.PropsWithChildren {
  kind: CodeKind;
  onPass(): void;
}

const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Asks for the current code under the lockout, on the lock screen and before a change of lock. */
export function CodeCheck({
  kind,
  onPass,
  children,
}: CodeCheckProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const pause = usePause();
  const [isChecking, setIsChecking] = useState(false);
  const [fault, setFault] = useState<TextKey>();

  async function check(code: string): Promise<void> {
    setIsChecking(true);
    try {
      if (await dispatch(tryCode(code))) {
        return onPass();
      }
      setFault(`${kind}.wrong`);
    } catch {
      setFault('lock.checkFailed');
    }
    setIsChecking(false);
  }

  const problem =
    pause > 0 ? t('lock.paused', {time: asClock(pause)}) : fault && t(fault);
  return (
    <CodeEntry
      kind={kind}
      title={t(`${kind}.current`)}
      // Nothing shows until the outcome is stored.
      problem={isChecking ? undefined : problem}
      disabled={isChecking || pause > 0}
      onEnter={check}>
      {pause === 0 && children}
    </CodeEntry>
  );
}
