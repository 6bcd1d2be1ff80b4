import { useDatabase } from "@/db/DatabaseContext";
import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";
import { createShareRecord } from "@/features/climbPackage/shareRecord";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import type { ClimbRecord } from "@/features/tracking/types";

/** The returned function builds the gzipped package of a share code, with the stored switches. */
export function useSharePackageBuilder(
  record: ClimbRecord,
): (onProgress?: ProgressListener) => Promise<Uint8Array<ArrayBuffer>> {
  const database = useDatabase();
  return async (onProgress) => {
    const settings = await database.runTransaction(loadSettings);
    const shareRecord = await createShareRecord(
      record,
      settings,
      scaleProgress(onProgress, 0, 0.05),
    );
    return encodeGzippedPackage(shareRecord, scaleProgress(onProgress, 0.05, 1));
  };
}
