export interface PickedFile {
  /** As the app that offers the file gives it, which may be wrong. */
  size: number;
  /** At most `length` bytes, and none at the end of the file. */
  read(start: number, length: number): Promise<Uint8Array>;
  /** Deletes any copy that was made. Never rejects. */
  release(): Promise<void>;
}

export interface Files {
  /** Null when the picker is closed. Nothing is read until `read`. */
  pick(): Promise<PickedFile | null>;
  /** Adds UTF-8 text to an outgoing file, creating it on first use. */
  append(name: string, text: string): Promise<void>;
  rename(name: string, newName: string): Promise<void>;
  /** Offers outgoing files to the user. Closing the share sheet is no error. */
  share(names: string[]): Promise<void>;
  /** Deletes the outgoing files. */
  clear(): Promise<void>;
}
