export type OnMark = (mark: string, at: number) => void;

const MARKS = '{}[],';

/** Finds the brackets and commas outside strings, in JSON that is fed to it in pieces. */
export function createMarkFinder(): (piece: string, onMark: OnMark) => void {
  let inString = false;
  /** Whether the last piece ended on the backslash of an escape. */
  let inEscape = false;

  /** Goes to the next quote or the piece's end, and gives the place after it. */
  function readString(piece: string, start: number): number {
    const from = inEscape ? start + 1 : start;
    const quote = piece.indexOf('"', from);
    const end = quote < 0 ? piece.length : quote;
    let isEscaped = false;
    for (let at = end - 1; at >= from && piece[at] === '\\'; at--) {
      isEscaped = !isEscaped;
    }
    inEscape = quote < 0 && isEscaped;
    inString = quote < 0 || isEscaped;
    return end + 1;
  }

  return (piece, onMark) => {
    for (let at = 0; at < piece.length; ) {
      if (inString) {
        at = readString(piece, at);
        continue;
      }
      const character = piece[at];
      if (character === '"') {
        inString = true;
      } else if (character > ' ' && MARKS.includes(character)) {
        onMark(character, at);
      }
      at++;
    }
  };
}
