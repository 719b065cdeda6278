import React from 'react';
import {useTranslation} from 'react-i18next';
import {DiaryTally} from '../../components/DiaryTally';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {exportDiary} from '../../store/thunks/export';
import {SettingRow} from './SettingRow';

export function ExportRow({testID}: {testID: string}): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const tally = useDiarySelector(state => state.index.tally);
  const isEmpty = tally.count === 0;
  return (
    <SettingRow
      testID={testID}
      icon="ios-share"
      title={t('export.title')}
      subtitle={t(isEmpty ? 'export.nothing' : 'export.notEncrypted')}
      disabled={isEmpty}
      onPress={() => dispatch(exportDiary())}>
      {!isEmpty && <DiaryTally testID={testID} tally={tally} size={14} />}
    </SettingRow>
  );
}
