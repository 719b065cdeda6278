/** A picked file in memory, which gives at most `most` bytes at a time. */
export const fileOf = (bytes, most = Infinity) => ({
  size: bytes.length,
  read: async (start, length) =>
    bytes.slice(start, start + Math.min(length, most)),
  release: async () => {},
});
