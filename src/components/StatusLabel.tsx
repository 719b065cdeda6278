import React from 'react';
import {Label} from './Label';
import {useAnnouncement} from './useAnnouncement';

/** A label that a screen reader says whenever it changes. */
export const StatusLabel = (
  props: React.ComponentProps<typeof Label> & {children: string},
): React.JSX.Element => (
  <Label {...props} {...useAnnouncement(props.children, 'status')} />
);
