export interface DialogViews {
  dialog: unknown;
  heading: unknown;
  /** Everything that the dialog covers. */
  behind: unknown;
}

/** Gives a dialog the focus, and Back or Escape, until the returned function is called. */
export type HoldFocus = (views: DialogViews, onLeave: () => void) => () => void;
