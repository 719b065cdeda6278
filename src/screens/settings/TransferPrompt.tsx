import type {TFunction} from 'i18next';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Cause} from '../../components/Cause';
import {Label} from '../../components/Label';
import {Prompt} from '../../components/Prompt';
import type {DialogProps} from '../../components/dialog/DialogCard';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {transferMoved} from '../../store/slices/transfer';
import type {Transfer} from '../../store/slices/transfer';
import {exportDiary} from '../../store/thunks/export';
import {compareWithDiary, importBackup} from '../../store/thunks/import';
import {endTransfer} from '../../store/thunks/transferJob';
import type {DiaryDispatch} from '../../store/types';
import {ImportDetails} from './ImportDetails';
import {Progress} from './Progress';

const Remark = ({text}: {text: string}): React.JSX.Element => (
  <Label $tone="secondText">{text}</Label>
);

function promptFor(
  transfer: Transfer,
  t: TFunction,
  dispatch: DiaryDispatch,
): DialogProps | null {
  const end = (): void => dispatch(endTransfer());
  const message = (title: string, children?: React.ReactNode): DialogProps => ({
    title,
    children,
    onDismiss: end,
    actions: [{title: t('ok'), testID: 'confirm', onPress: end}],
  });

  switch (transfer.step) {
    case 'idle':
    case 'picking':
      return null;
    case 'working': {
      const title = t(`working.${transfer.job}`);
      const children = <Progress title={title} percent={transfer.percent} />;
      return transfer.job === 'read'
        ? {title, children, onDismiss: end, dismissTitle: t('cancel')}
        : {title, children};
    }
    case 'interrupted':
      return message(
        t('export.failed'),
        <Remark text={t('export.interrupted')} />,
      );
    case 'exported':
      return message(
        t('export.title'),
        <>
          {transfer.files > 1 && (
            <Remark text={t('export.parts', {files: transfer.files})} />
          )}
          {transfer.leftOut > 0 && (
            <Remark text={t('export.unreadable', {count: transfer.leftOut})} />
          )}
        </>,
      );
    case 'refused':
      return message(
        t('import.refused'),
        <Remark text={t(`refusal.${transfer.refusal}`)} />,
      );
    case 'failed':
      return message(
        t(`stopped.${transfer.job}`),
        <Cause failure={transfer.failure} />,
      );
    case 'diaryUnread': {
      const retry = transfer.job === 'export' ? exportDiary : compareWithDiary;
      return {
        ...message(t('failure.read'), <Cause failure={transfer.failure} />),
        dismissTitle: t('cancel'),
        actions: [
          {
            title: t('retry'),
            testID: 'retry',
            onPress: () => dispatch(retry()),
          },
        ],
      };
    }
    case 'imported':
      return {
        ...message(t('import.done', {count: transfer.count})),
        testID: 'import-done',
      };
    case 'summary': {
      const {summary} = transfer;
      const disabled = summary.tally.count === 0;
      const askAgain = (): unknown =>
        dispatch(transferMoved({step: 'confirmReplace', summary}));
      return {
        title: t('import.title'),
        children: <ImportDetails summary={summary} />,
        onDismiss: end,
        dismissTitle: t('cancel'),
        actions: [
          {
            title: t('import.replace'),
            testID: 'replace',
            kind: 'danger',
            disabled,
            onPress: askAgain,
          },
          {
            title: t('import.merge'),
            testID: 'merge',
            kind: 'primary',
            disabled,
            onPress: () => dispatch(importBackup('merge')),
          },
        ],
      };
    }
    case 'confirmReplace': {
      const {summary} = transfer;
      const {notInFile, overwritten} = summary;
      const losses = [
        notInFile && t('import.replaceLoses', {count: notInFile}),
        overwritten && t('import.replaceOverwrites', {count: overwritten}),
      ]
        .filter(Boolean)
        .join('\n');
      const back = (): unknown =>
        dispatch(transferMoved({step: 'summary', summary}));
      return {
        title: t('import.replaceTitle'),
        children: <Remark text={losses || t('import.replaceLosesNone')} />,
        onDismiss: back,
        dismissTitle: t('cancel'),
        actions: [
          {
            title: t('import.replace'),
            testID: 'confirm',
            kind: 'danger',
            onPress: () => dispatch(importBackup('replace')),
          },
        ],
      };
    }
  }
}

/** The dialog of whichever step an export or import has reached. */
export function TransferPrompt(): React.JSX.Element | null {
  const {t} = useTranslation();
  const transfer = useDiarySelector(state => state.transfer);
  const prompt = promptFor(transfer, t, useDiaryDispatch());
  return prompt && <Prompt {...prompt} />;
}
