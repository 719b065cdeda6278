import React, {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {Text, View} from 'react-native';
import type {HoldFocus} from '../../types/focus';
import {Expanded} from '../layout';
import {useTapGuard} from '../TapGuard';
import {DialogCard} from './DialogCard';
import type {DialogProps} from './DialogCard';

interface DialogHostProps extends React.PropsWithChildren {
  holdFocus: HoldFocus;
  /** Drawn over the dialog too. */
  Above: React.ComponentType<{hasDialog: boolean}>;
}

/** Opens or updates the dialog of this id; null closes it. */
export const SetDialog = createContext<
  (id: string, dialog: DialogProps | null) => void
>(() => {
  throw new Error('A dialog needs a DialogHost above it');
});

/** A dialog counts as a new one when its buttons change, but not when only its title does. */
const stepOf = (id: string, {actions = []}: DialogProps): string =>
  [id, ...actions.map(action => action.testID)].join();

/**
 * Draws the newest dialog over its children. A native `Modal` would sit above
 * Android's privacy cover, and on iOS can leave a layer that takes every touch.
 */
export function DialogHost({
  holdFocus,
  Above,
  children,
}: DialogHostProps): React.JSX.Element {
  const raiseGuard = useTapGuard();
  const behind = useRef<View>(null);
  const card = useRef<View>(null);
  const heading = useRef<Text>(null);
  const [open, setOpen] = useState(new Map<string, DialogProps>());
  const setDialog = useCallback(
    (id: string, dialog: DialogProps | null) =>
      setOpen(before => {
        const after = new Map(before);
        dialog ? after.set(id, dialog) : after.delete(id);
        return after;
      }),
    [],
  );
  const newest = [...open].at(-1);
  const step = newest && stepOf(...newest);
  const dismiss = useEffectEvent(() => newest?.[1].onDismiss?.());

  useLayoutEffect(() => {
    if (step) {
      raiseGuard();
      return raiseGuard;
    }
  }, [step, raiseGuard]);

  useEffect(() => {
    if (step) {
      return holdFocus(
        {
          dialog: card.current,
          heading: heading.current,
          behind: behind.current,
        },
        () => dismiss(),
      );
    }
  }, [step, holdFocus]);

  return (
    <SetDialog value={setDialog}>
      <Expanded ref={behind} collapsable={false} aria-hidden={Boolean(newest)}>
        {children}
      </Expanded>
      {newest && (
        <DialogCard key={step} ref={card} headingRef={heading} {...newest[1]} />
      )}
      <Above hasDialog={Boolean(newest)} />
    </SetDialog>
  );
}
