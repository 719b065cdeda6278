import {useEffect, useMemo, useState} from 'react';
import {startMapper, stopMapper} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {shallowEqual} from 'react-redux';
import {FOLD_DURATION} from '../../rules/jar/foldMotion';
import {spriteIndexOf} from '../../rules/jar/foldShapes';
import {fillHeight} from '../../rules/jar/jar';
import {dropNote} from '../../rules/jar/pile';
import {laidPile, restock} from '../../rules/jar/restock';
import {sum} from '../../rules/numbers';
import {useDiarySelector} from '../../store/hooks';
import {useFoldScene} from './foldScene';
import {usePileMotion} from './usePileMotion';
import type {PileMotion} from './usePileMotion';

export interface JarContents extends PileMotion {
  /** How many notes of the fill are on each paper. */
  olderPapers: number[];
  /** A kept note is on its way in. */
  isAwaiting: boolean;
}

/** In milliseconds: by then the pile has come to rest. */
const LANDED_AFTER = 3500;

/** One note changes the fill too little to be seen, and drawing it again would stall the fold. */
function useHeldWhileLanding(papers: number[], isAwaiting: boolean): number[] {
  const [held, setHeld] = useState(papers);
  const [isLanding, setIsLanding] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsLanding(isAwaiting),
      isAwaiting ? 0 : LANDED_AFTER,
    );
    return () => clearTimeout(timer);
  }, [isAwaiting]);
  if (!isAwaiting && !isLanding && held !== papers) {
    setHeld(papers);
  }
  return held;
}

/** Keeps the pile in step with the diary. A kept note joins it when its fold ends. */
export function useJarContents(isFocused: boolean): JarContents {
  // Out of sight the jar stays as it was, and catches up when it is shown.
  const looksSame = (shown: unknown, next: unknown): boolean =>
    !isFocused || shallowEqual(shown, next);
  const newest = useDiarySelector(state => state.index.newest, looksSame);
  const papers = useDiarySelector(state => state.index.tally.papers, looksSame);
  const arrival = useDiarySelector(state => state.fold.arrival, looksSame);
  const {time} = useFoldScene();
  const fill = fillHeight(sum(papers) - newest.length);
  const notes = useMemo(
    () =>
      newest.map(entry => ({id: entry.id, spriteIndex: spriteIndexOf(entry)})),
    [newest],
  );
  const {pile, run} = usePileMotion(() => laidPile(notes, fill));
  const isAwaiting = arrival !== null;
  // Undefined if 60 notes are dated later than the kept one, which then joins the fill.
  const coming = notes.find(({id}) => id === arrival?.id);

  // Unlike a reaction, a mapper names the pile as its output. So the jar draws the note
  // in the very frame in which the fold lets go of it.
  useEffect(() => {
    if (!coming) {
      return;
    }
    const takeOver = (): void => {
      'worklet';
      const isIn = pile.value.notes.some(({id}) => id === coming.id);
      if (time.value >= FOLD_DURATION && !isIn) {
        dropNote(pile.value, coming, fill);
        pile.modify();
        run();
      }
    };
    const mapper = startMapper(takeOver, [time], [pile as SharedValue]);
    return () => stopMapper(mapper);
  }, [coming, fill, time, pile, run]);

  useEffect(() => {
    if (!isAwaiting) {
      scheduleOnUI(() => {
        'worklet';
        restock(pile.value, notes, fill);
        pile.modify();
      });
    }
  }, [notes, fill, isAwaiting, pile]);

  const olderPapers = useMemo(() => {
    const older = [...papers];
    newest.forEach(({paperColor}) => older[paperColor]--);
    return older;
  }, [papers, newest]);

  return {
    pile,
    run,
    olderPapers: useHeldWhileLanding(olderPapers, isAwaiting),
    isAwaiting,
  };
}
