import React, {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {Expanded, ClearLayer} from './layout';

const GUARD_TIME = 450;

const RaiseGuard = createContext<() => void>(() => undefined);

/** Call the result when a screen or a dialog comes or goes. */
export const useTapGuard = (): (() => void) => useContext(RaiseGuard);

export interface ActsOnce {
  /** For a control that puts something new under the finger: the second half of a double tap is swallowed. */
  actsOnce?: boolean;
}

export function useGuardedPress<Event>(
  onPress: ((event: Event) => void) | null | undefined,
  actsOnce?: boolean,
): (event: Event) => void {
  const raise = useTapGuard();
  return event => {
    if (actsOnce) {
      raise();
    }
    onPress?.(event);
  };
}

/** Once raised, takes every touch for long enough to swallow a double tap's second half. */
export function TapGuard({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const [raises, setRaises] = useState(0);
  const raise = useCallback(() => setRaises(count => count + 1), []);
  const isUp = raises > 0;

  useEffect(() => {
    if (raises > 0) {
      const timer = setTimeout(() => setRaises(0), GUARD_TIME);
      return () => clearTimeout(timer);
    }
  }, [raises]);

  // Android's gestures pass through a clear shield, and a browser lets a descendant undo `none`.
  // On iOS the shield is enough, and `none` would take the keyboard from a field.
  return (
    <RaiseGuard value={raise}>
      <Guarded collapsable={false} $isOff={isUp && Platform.OS !== 'ios'}>
        {children}
      </Guarded>
      {isUp && <Shield testID="tap-guard" />}
    </RaiseGuard>
  );
}

const Guarded = styled(Expanded)<{$isOff: boolean}>`
  pointer-events: ${({$isOff}) => ($isOff ? 'none' : 'auto')};
`;

const Shield = styled(ClearLayer)`
  pointer-events: auto;
`;
