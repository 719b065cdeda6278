/** A write reported failure, and whether it landed can't be read back. */
export class UnconfirmedWriteError extends Error {
  constructor(readonly reason: unknown) {
    super();
  }
}

/** A store can report failure for a write that landed. This rejects only if it didn't, or may not have. */
export const confirmed = (
  write: Promise<void>,
  hasLanded: () => Promise<boolean>,
): Promise<void> =>
  write.catch(async error => {
    const landed = await hasLanded().catch(() => {
      throw new UnconfirmedWriteError(error);
    });
    if (!landed) {
      throw error;
    }
  });
