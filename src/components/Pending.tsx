import React from 'react';
import type {Failure} from '../types/failure';
import {ReadFailure} from './ReadFailure';
import {Waiting} from './Waiting';

export interface PendingProps {
  failure: Failure | null;
  onRetry(): void;
}

/** In place of something that has yet to be read. */
export const Pending = ({failure, onRetry}: PendingProps): React.JSX.Element =>
  failure ? <ReadFailure failure={failure} onRetry={onRetry} /> : <Waiting />;
