import { useDatabase } from "@/db/DatabaseContext";
import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";
import { createShareRecord } from "@/features/climbPackage/shareRecord";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import type { SharePackage } from "@/features/cloud/types";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import type { ClimbRecord } from "@/features/tracking/types";

/** The returned function builds the package of a share code, with the stored switches. */
export function useSharePackageBuilder(
  record: ClimbRecord,
): (onProgress?: ProgressListener) => Promise<SharePackage> {
  const database = useDatabase();
  return async (onProgress) => {
    const settings = await database.runTransaction(loadSettings);
    const shareRecord = await createShareRecord(
      record,
      settings,
      scaleProgress(onProgress, 0, 0.05),
    );
    return {
      gzipBytes: await encodeGzippedPackage(shareRecord, scaleProgress(onProgress, 0.05, 1)),
      hasTrack: shareRecord.samples.some(({ lat }) => lat !== null),
      hasBodyWeight: shareRecord.climb.bodyKg !== null,
    };
  };
}
