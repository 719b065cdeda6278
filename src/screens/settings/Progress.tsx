import {LinearProgress} from '@rneui/themed';
import React from 'react';

interface ProgressProps {
  title: string;
  percent: number;
}

export function Progress({title, percent}: ProgressProps): React.JSX.Element {
  return (
    <LinearProgress
      testID="progress"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      value={percent / 100}
      animation={false}
    />
  );
}
