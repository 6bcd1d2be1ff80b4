export interface RandomSource {
  createUuid: () => string;
  /** Returns cryptographically secure bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}
