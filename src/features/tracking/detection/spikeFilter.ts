/** A gust or a squeezed pocket can outlast the two samples that the sampler's median removes. */
const MAX_SPIKE_SAMPLES = 4;

type SpikeFilter = (heightM: number, jumpM: number) => number;

/**
 * Holds the last height after a change that exceeds the previous change by over `jumpM`. A change
 * that outlasts `MAX_SPIKE_SAMPLES`, such as a fall, then passes.
 */
export function createSpikeFilter(initialHeightM: number): SpikeFilter {
  let acceptedHeightM = initialHeightM;
  let previousChangeM = 0;
  let heldCount = 0;

  return (heightM, jumpM) => {
    const changeM = Math.abs(heightM - acceptedHeightM);
    if (changeM > previousChangeM + jumpM && heldCount < MAX_SPIKE_SAMPLES) {
      heldCount++;
    } else {
      acceptedHeightM = heightM;
      previousChangeM = changeM / (heldCount + 1);
      heldCount = 0;
    }
    return acceptedHeightM;
  };
}
