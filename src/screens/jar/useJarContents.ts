import {useEffect, useMemo, useRef} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {FOLD_DURATION} from '../../rules/jar/foldMotion';
import {fillHeight} from '../../rules/jar/jar';
import {dropNote, settledPile} from '../../rules/jar/pile';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {noteLanded} from '../../store/slices/diary';
import type {Note} from '../../types/note';
import {lookOf} from './noteSprites';
import {usePileMotion} from './usePileMotion';
import type {PileMotion} from './usePileMotion';

export interface JarContents extends PileMotion {
  /** How many notes of the fill are on each paper. */
  olderPapers: number[];
  /** The note being folded, and how far it is. */
  folding: Note | null;
  foldProgress: SharedValue<number>;
}

/** Keeps the pile in step with the diary: a kept note folds and drops in, any other change is laid afresh. */
export function useJarContents(
  isFocused: boolean,
  reduceMotion: boolean,
): JarContents {
  const dispatch = useDiaryDispatch();
  // Out of sight the jar stays as it was, and catches up when it is shown.
  const {newest, tally, arrival} = useDiarySelector(
    state => state.diary,
    (shown, next) => shown === next || !isFocused,
  );
  const fill = fillHeight(tally.count - newest.length);
  const folding = reduceMotion ? null : arrival;
  // It rests at 1, where the folding sheet is hidden: the canvas drops it a frame after React does.
  const foldProgress = useSharedValue(1);
  const {pile, run} = usePileMotion();
  const inPile = useRef({ids: new Set<string>(), fill: 0});

  useEffect(() => {
    const holds = (entries: typeof newest): boolean =>
      entries.every(({id}) => inPile.current.ids.has(id));
    const staying = newest.filter(({id}) => id !== folding?.id);
    const isSame =
      inPile.current.ids.size === staying.length &&
      inPile.current.fill === fill;
    if (!holds(staying) || !(folding || isSame)) {
      pile.value = settledPile(staying.map(lookOf), fill);
      inPile.current = {ids: new Set(staying.map(({id}) => id)), fill};
    }
    if (!arrival) {
      return;
    }
    const land = (): void => {
      inPile.current = {ids: new Set(newest.map(({id}) => id)), fill};
      dispatch(noteLanded());
    };
    if (!folding) {
      return land();
    }
    const look = lookOf(folding);
    // Behind 60 notes from the future, a new one belongs to the fill.
    const liesLoose = staying.length < newest.length;
    foldProgress.value = 0;
    foldProgress.value = withTiming(
      1,
      {duration: FOLD_DURATION, easing: Easing.linear},
      finished => {
        'worklet';
        if (finished) {
          if (liesLoose) {
            dropNote(pile.value, look, fill);
            pile.modify();
            run();
          }
          scheduleOnRN(land);
        }
      },
    );
    return () => {
      foldProgress.value = 1;
    };
  }, [newest, fill, arrival, folding, pile, run, foldProgress, dispatch]);

  const olderPapers = useMemo(() => {
    const papers = [...tally.papers];
    newest.forEach(({paperColor}) => papers[paperColor]--);
    return papers;
  }, [tally, newest]);

  return {pile, run, olderPapers, folding, foldProgress};
}
