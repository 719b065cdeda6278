import React from 'react';
import {DialogHost} from '../components/dialog/DialogHost';
import {TransferPrompt} from '../screens/settings/TransferPrompt';
import {useDevice} from '../store/hooks';
import {NoticeToast} from './NoticeToast';

/** What lies over the unlocked diary's screens, and goes with them when the lock closes. */
export function Overlays({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const {holdFocus} = useDevice();
  return (
    <DialogHost holdFocus={holdFocus} Above={NoticeToast}>
      {children}
      <TransferPrompt />
    </DialogHost>
  );
}
