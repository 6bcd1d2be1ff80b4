import type { Sample } from "@/features/tracking/types";

/** About the square root of the sample count in one bucket of the longest climb. */
const BLOCK_SIZE = 32;

interface HeightExtremes {
  lowest: Sample;
  highest: Sample;
}

/** Edits keep the identity of the samples array, so its index is built once. */
const blocksBySamples = new WeakMap<readonly Sample[], (HeightExtremes | null)[]>();

/**
 * Returns the lowest and the highest sample from `startIndex` up to, but excluding,
 * `endIndex`. Returns null for an empty range.
 */
export function findHeightExtremes(
  samples: readonly Sample[],
  startIndex: number,
  endIndex: number,
): HeightExtremes | null {
  return scanRange(samples, getBlocks(samples), startIndex, endIndex);
}

function getBlocks(samples: readonly Sample[]): (HeightExtremes | null)[] {
  let blocks = blocksBySamples.get(samples);
  if (!blocks) {
    blocks = Array.from({ length: Math.floor(samples.length / BLOCK_SIZE) }, (_, blockIndex) =>
      scanRange(samples, [], blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE),
    );
    blocksBySamples.set(samples, blocks);
  }
  return blocks;
}

/** Reads each of `blocks` that lies inside the range in place of its samples. */
function scanRange(
  samples: readonly Sample[],
  blocks: readonly (HeightExtremes | null)[],
  startIndex: number,
  endIndex: number,
): HeightExtremes | null {
  const first = samples[startIndex];
  if (!first || startIndex >= endIndex) return null;
  let lowest = first;
  let highest = first;
  let index = startIndex;
  while (index < endIndex) {
    const block =
      index % BLOCK_SIZE === 0 && index + BLOCK_SIZE <= endIndex && blocks[index / BLOCK_SIZE];
    const low = block ? block.lowest : samples[index];
    const high = block ? block.highest : low;
    if (low && low.heightM < lowest.heightM) lowest = low;
    if (high && high.heightM > highest.heightM) highest = high;
    index += block ? BLOCK_SIZE : 1;
  }
  return { lowest, highest };
}
