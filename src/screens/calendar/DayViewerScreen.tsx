import React from 'react';
import {SafeScreen} from '../../components/layout';
import {Pending} from '../../components/Pending';
import {TitleBar} from '../../components/TitleBar';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {RootScreenProps} from '../../navigation/types';
import {useWholeIndex} from '../../store/hooks';
import {DayViewer} from './DayViewer';

export function DayViewerScreen(
  props: RootScreenProps<'Day'>,
): React.JSX.Element {
  const dates = useDateLabels();
  const {entries, ...loading} = useWholeIndex();
  return (
    <SafeScreen testID="day-viewer">
      {entries ? (
        <DayViewer entries={entries} {...props} />
      ) : (
        <>
          <TitleBar
            title={dates.day(props.route.params.dayKey, 'fullDate')}
            onBack={props.navigation.goBack}
          />
          <Pending {...loading} />
        </>
      )}
    </SafeScreen>
  );
}
