import React from 'react';
import styled from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout';

interface Turn {
  label: string;
  /** Absent where there is no further to go. */
  onPress?(): void;
}

interface StepperProps extends React.PropsWithChildren {
  name: string;
  previous: Turn;
  next: Turn;
}

/** Arrows on both sides of a title: the tap alternative to every swipe. */
export const Stepper = ({
  name,
  previous,
  next,
  children,
}: StepperProps): React.JSX.Element => (
  <Line>
    <IconButton
      testID={`previous-${name}`}
      icon="chevron-left"
      {...previous}
      disabled={!previous.onPress}
    />
    {children}
    <IconButton
      testID={`next-${name}`}
      icon="chevron-right"
      {...next}
      disabled={!next.onPress}
    />
  </Line>
);

const Line = styled(Row)`
  justify-content: space-between;
`;
