import React from 'react';
import {Fill} from '../../components/layout';

/** Goes round the navigator, so that a kept sheet can fold above its screens. */
export function FoldStage({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  return <Fill>{children}</Fill>;
}
