export interface Clock {
  /** Never decreases and ignores wall-clock changes. Every event's `timestampMs` uses this base. */
  getMonotonicMs: () => number;
  getEpochMs: () => number;
  /** Offset of the phone's time zone, positive east of Greenwich. */
  getUtcOffsetMin: () => number;
}
