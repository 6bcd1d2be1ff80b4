/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Time after which `processInSlices` yields to the event loop, so that the UI can render. */
const YIELD_INTERVAL_MS = 30;

/** Calls `processSlice` on consecutive index ranges that cover `length`. `endIndex` is exclusive. */
export async function processInSlices(
  length: number,
  sliceLength: number,
  processSlice: (startIndex: number, endIndex: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let nextYieldMs = -Infinity;
  for (let startIndex = 0; startIndex < length; startIndex += sliceLength) {
    if (performance.now() >= nextYieldMs) {
      onProgress?.(startIndex / length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = performance.now() + YIELD_INTERVAL_MS;
    }
    processSlice(startIndex, Math.min(length, startIndex + sliceLength));
  }
  onProgress?.(1);
}

/** Returns the listener of a stage that spans `startFraction` to `endFraction` of `onProgress`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction * (1 - fraction) + endFraction * fraction);
}
