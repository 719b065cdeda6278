import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withCause} from '../../components/Cause';
import {useDiaryDispatch} from '../../store/hooks';
import {tryCode} from '../../store/thunks/lock';
import type {Failure} from '../../types/failure';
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
  const [remark, setRemark] = useState<string>();

  // The countdown replaces the message about the wrong code, which shouldn't return when it ends.
  if (pause > 0 && remark && !isChecking) {
    setRemark(undefined);
  }

  async function check(code: string): Promise<void> {
    setIsChecking(true);
    setRemark(undefined);
    const explainWait = (cause: Failure): void =>
      setRemark(withCause(t('lock.unstored'), cause, t));
    try {
      if (await dispatch(tryCode(code, explainWait))) {
        return onPass();
      }
      setRemark(t(`${kind}.wrong`));
    } catch {
      setRemark(t('lock.checkFailed'));
    }
    setIsChecking(false);
  }

  const isPaused = pause > 0 && !isChecking;
  return (
    <CodeEntry
      kind={kind}
      title={t(`${kind}.current`)}
      problem={isPaused ? t('lock.paused', {time: asClock(pause)}) : remark}
      isCountdown={isPaused}
      disabled={isChecking || pause > 0}
      onEnter={check}>
      {pause === 0 && children}
    </CodeEntry>
  );
}
