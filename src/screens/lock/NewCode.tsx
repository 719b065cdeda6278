import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CodeKind} from '../../types/settings';
import {CodeEntry} from './CodeEntry';

interface NewCodeProps {
  kind: CodeKind;
  onChosen(code: string): Promise<void>;
}

/** Asks for a code twice. */
export function NewCode({kind, onChosen}: NewCodeProps): React.JSX.Element {
  const {t} = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function enter(code: string): Promise<void> {
    setMismatched(first !== null && code !== first);
    if (code === first) {
      setIsSaving(true);
      await onChosen(code);
      setIsSaving(false);
    }
    setFirst(first === null ? code : null);
  }

  return (
    <CodeEntry
      kind={kind}
      title={t(first === null ? `${kind}.choose` : `${kind}.repeat`)}
      problem={mismatched ? t('lock.mismatch') : undefined}
      disabled={isSaving}
      onEnter={enter}
    />
  );
}
