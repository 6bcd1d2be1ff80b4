import type { Settings } from "@/features/settings/types";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { materializeClimb } from "@/features/tracking/timeline/materializeTimeline";
import type { ClimbRecord, Sample } from "@/features/tracking/types";

import { processInSlices, type ProgressListener } from "./slices";

const SAMPLES_PER_SLICE = 1000;

export type ShareOptions = Pick<Settings, "shareIncludesTrack" | "shareIncludesBodyWeight">;

/** Returns what a share or an export holds: the trimmed range, without the excluded fields. */
export async function createShareRecord(
  record: ClimbRecord,
  { shareIncludesTrack, shareIncludesBodyWeight }: ShareOptions,
  onProgress?: ProgressListener,
): Promise<ClimbRecord> {
  const timeline = createClimbTimeline(record);
  const samples: Sample[] = [];

  function copySlice(startIndex: number, endIndex: number): void {
    const slice = timeline.getSamples(startIndex, endIndex);
    samples.push(...(shareIncludesTrack ? slice : slice.map(removePosition)));
  }

  await processInSlices(timeline.sampleCount, SAMPLES_PER_SLICE, copySlice, onProgress);
  const climb = materializeClimb(timeline);
  return {
    climb: shareIncludesBodyWeight ? climb : { ...climb, bodyKg: null },
    segments: timeline.segments,
    samples,
  };
}

function removePosition({ t, pressureHpa, heightM }: Sample): Sample {
  return { t, pressureHpa, heightM, lat: null, lon: null, gpsAccM: null };
}
