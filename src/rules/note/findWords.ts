import type {TextRange} from './text';

/** The places, with the highest score first. Of equals the earliest leads. */
const bestFirst = (
  places: number[],
  scoreOf: (place: number) => number,
): number[] =>
  places
    .map(place => ({place, score: scoreOf(place)}))
    .sort((a, b) => b.score - a.score || a.place - b.place)
    .map(({place}) => place);

/**
 * Where a range of an old text's characters is in a new one, after any number of edits.
 * Of repeated words it takes those whose surroundings agree furthest. Undefined once they are deleted.
 */
export function findWords(
  old: string[],
  {start, end}: TextRange,
  next: string[],
): TextRange | undefined {
  const words = old.slice(start, end);

  /** How many characters are alike, going one way from a place in each text. */
  function alike(oldPlace: number, nextPlace: number, way: 1 | -1): number {
    let moved = 0;
    while (
      old[oldPlace + moved] &&
      old[oldPlace + moved] === next[nextPlace + moved]
    ) {
      moved += way;
    }
    // Reaching the end of both texts counts as one more.
    return (
      way * moved + Number(old[oldPlace + moved] === next[nextPlace + moved])
    );
  }
  const agreement = (oldPlace: number, nextPlace: number): number =>
    alike(oldPlace - 1, nextPlace - 1, -1) + alike(oldPlace, nextPlace, 1);
  const copiesIn = (text: string[]): number[] =>
    [...text.keys()].filter(at =>
      words.every((each, i) => each === text[at + i]),
    );

  const [twins, copies] = [old, next].map(copiesIn);
  const own = bestFirst(copies, copy => agreement(start, copy)).find(copy =>
    twins.every(twin => agreement(twin, copy) <= agreement(start, copy)),
  );
  if (own !== undefined) {
    return {start: own, end: own + words.length};
  }

  // The words themselves were edited, so each end is found by itself. Most of them must be left.
  const [from, to] = [start, end].map(
    edge => bestFirst([...next.keys()], at => agreement(edge, at))[0],
  );
  const left = alike(start, from, 1) + alike(end - 1, to - 1, -1);
  if (to > from && left > words.length / 2 && !copies.includes(from)) {
    return {start: from, end: to};
  }
}
