import type {Tally} from './diary';
import type {Note} from './note';

export interface BackupFile {
  format: string;
  version: number;
  exportedAt: string;
  notes: Note[];
}

export type Refusal =
  | 'notJson'
  | 'cutShort'
  | 'otherKind'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyEntries';

/** The field that is wrong, or what is wrong with the note as a whole. */
export type NoteFault = keyof Note | 'notANote' | 'empty' | 'overLimit';

export interface BackupContents {
  notes: Note[];
  /** Ids of invalid notes: Replace leaves the diary's own copy of these. */
  damagedIds: Set<string>;
  skipped: Partial<Record<NoteFault, number>>;
  repeated: number;
  shortened: number;
}

export interface ImportSummary
  extends Pick<BackupContents, 'skipped' | 'repeated' | 'shortened'> {
  tally: Tally;
  alreadyHere: number;
  /** The diary's notes that Replace would delete, and those that it would write another note over. */
  notInFile: number;
  overwritten: number;
}
