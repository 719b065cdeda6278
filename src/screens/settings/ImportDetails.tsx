import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {DiaryTally} from '../../components/DiaryTally';
import {Label} from '../../components/Label';
import {Column} from '../../components/layout';
import {sum} from '../../rules/numbers';
import type {ImportSummary, NoteFault} from '../../types/backup';

export function ImportDetails({
  summary,
}: {
  summary: ImportSummary;
}): React.JSX.Element {
  const {t} = useTranslation();
  const faults = Object.entries(summary.skipped) as [NoteFault, number][];
  const counts = (
    [
      ['alreadyHere', summary.alreadyHere],
      ['repeated', summary.repeated],
      ['shortened', summary.shortened],
      ['skipped', sum(faults.map(([, count]) => count))],
    ] as const
  ).filter(([, count]) => count > 0);
  return (
    <Column testID="import-summary" $gap={12}>
      <DiaryTally testID="import" tally={summary.tally} size={16} />
      {counts.length > 0 && (
        <Column $gap={3}>
          {counts.map(([kind, count]) => (
            <Label key={kind} $size={14}>
              {t(`import.${kind}`, {count})}
            </Label>
          ))}
          {faults.map(([fault, count]) => (
            <Reason key={fault} $size={14} $tone="secondText">
              {`${t(`fault.${fault}`)} (${count})`}
            </Reason>
          ))}
        </Column>
      )}
      <Label $size={14} $tone="secondText">
        {t(summary.tally.count > 0 ? 'import.explain' : 'import.noNotes')}
      </Label>
    </Column>
  );
}

const Reason = styled(Label)`
  padding-left: 14px;
`;
