/** What one touch on the sheet did. Its place is in points, and `at` in milliseconds. */
export interface SheetTouch {
  /** The system cancels all touches at once, so 'cancel' ends them all. */
  phase: 'land' | 'move' | 'lift' | 'cancel';
  id: number;
  x: number;
  y: number;
  at: number;
}
