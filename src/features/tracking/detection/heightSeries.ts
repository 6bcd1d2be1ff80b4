import { range } from "d3-array";

import { MEDIAN_SAMPLE_COUNT } from "../sampler";

/** The sampler's median delays each height by this time. */
export const MEDIAN_DELAY_S = (MEDIAN_SAMPLE_COUNT - 1) / 2;

/** The heights between two gaps, one for each second. Index ranges are inclusive. */
export interface HeightSeries {
  /** Interpolates the seconds that have no sample. */
  appendPoint: (t: number, heightM: number) => void;
  getLastIndex: () => number;
  /** Takes constant time. Clamps both indexes to zero. */
  getMean: (startIndex: number, endIndex: number) => number;
  /** Returns the mean of the `lengthS` heights that end `ageS` before the last one. */
  getTrailingMean: (lengthS: number, ageS?: number) => number;
  /** Omits the indexes outside the series. */
  getHeights: (startIndex: number, endIndex: number) => number[];
  /** Returns when the climber was at the height with this index. */
  getTime: (index: number) => number;
}

export function createHeightSeries(startT: number): HeightSeries {
  const prefixSumsM = [0];
  let sumM = 0;
  let lastHeightM = 0;
  let lastIndex = -1;

  function appendPoint(t: number, heightM: number): void {
    const index = Math.floor(t / 1000) - Math.floor(startT / 1000);
    for (; lastIndex < index; lastIndex++) {
      lastHeightM += (heightM - lastHeightM) / (index - lastIndex);
      sumM += lastHeightM;
      prefixSumsM.push(sumM);
    }
  }

  function getMean(startIndex: number, endIndex: number): number {
    const start = Math.max(0, startIndex);
    const end = Math.max(0, endIndex) + 1;
    return ((prefixSumsM[end] ?? 0) - (prefixSumsM[start] ?? 0)) / (end - start);
  }

  return {
    appendPoint,
    getMean,
    getTrailingMean: (lengthS, ageS = 0) =>
      getMean(lastIndex - ageS - lengthS + 1, lastIndex - ageS),
    getLastIndex: () => lastIndex,
    getHeights: (startIndex, endIndex) =>
      range(Math.max(0, startIndex), Math.min(lastIndex, endIndex) + 1).map((index) =>
        getMean(index, index),
      ),
    getTime: (index) => startT + Math.max(0, index - MEDIAN_DELAY_S) * 1000,
  };
}
