// Ink lies on words, so the sizes and lines that a release showed are part of the stored format.
import first from '../fixtures/release-1.0.0/lines.json';
import withRareSyllables from '../fixtures/release-1.1.0/lines.json';

export const pinned = [...first, ...withRareSyllables];
