import {createContext, useContext} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {JarView} from './jarView';

/** What the fold above the screens and the jar under it share. */
export interface FoldScene {
  /** Milliseconds into the fold. */
  time: SharedValue<number>;
  /** Where the jar is in the whole window. */
  jar: SharedValue<JarView>;
}

export const FoldSceneContext = createContext<FoldScene | null>(null);

export const useFoldScene = (): FoldScene => useContext(FoldSceneContext)!;
