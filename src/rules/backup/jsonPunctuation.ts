type OnSymbol = (symbol: string, at: number) => void;

/** Finds the brackets and commas outside strings, in JSON that is fed to it in pieces. */
export function createPunctuationFinder(): (
  piece: string,
  onSymbol: OnSymbol,
) => void {
  /** Where the last piece's unfinished string goes on: 1 skips an escaped character. */
  let resumeAt: number | null = null;

  /** The place after the closing quote, or after the piece. */
  function skipString(piece: string, start: number): number {
    for (let from = start; ; ) {
      const quote = piece.indexOf('"', from);
      const end = quote < 0 ? piece.length : quote;
      let escaped = 0;
      for (let at = end - 1; at >= from && piece[at] === '\\'; at--) {
        escaped = 1 - escaped;
      }
      from = end + 1;
      if (quote < 0 || escaped === 0) {
        resumeAt = quote < 0 ? escaped : null;
        return from;
      }
    }
  }

  return (piece, onSymbol) => {
    const {length} = piece;
    let at = resumeAt !== null && length > 0 ? skipString(piece, resumeAt) : 0;
    while (at < length) {
      const character = piece[at++];
      switch (character) {
        case '"':
          at = skipString(piece, at);
          break;
        case ',':
        case '{':
        case '}':
        case '[':
        case ']':
          onSymbol(character, at - 1);
      }
    }
  };
}
