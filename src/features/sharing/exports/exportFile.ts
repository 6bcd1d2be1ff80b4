import sanitizeFileName from "sanitize-filename";

import { encodePackage } from "@/features/climbPackage/encodePackage";
import { createShareRecord, type ShareOptions } from "@/features/climbPackage/shareRecord";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import type { Climb, ClimbRecord } from "@/features/tracking/types";
import { formatLocalDate } from "@/lib/formatDate";
import type { UnitSystem } from "@/lib/units";
import type { OutgoingFile } from "@/services/fileTransfer/fileTransfer";

import { createCsv } from "./csv";
import { createGpx } from "./gpx";

/** Keyed by file extension. */
const MIME_TYPES = {
  "climb.json": "application/json",
  gpx: "application/gpx+xml",
  csv: "text/csv",
} as const;

export type ExportFormat = keyof typeof MIME_TYPES;

/** At 4 bytes each, this many leave room for the date and the extension in a 255-byte file name. */
const MAX_NAME_CODE_POINTS = 58;

export async function createExportFile(
  record: ClimbRecord,
  format: ExportFormat,
  options: ShareOptions & { units: UnitSystem },
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  const shareRecord = await createShareRecord(record, options, scaleProgress(onProgress, 0, 0.2));
  const onEncodingProgress = scaleProgress(onProgress, 0.2, 1);
  const encoders = {
    "climb.json": () => encodePackage(shareRecord, onEncodingProgress),
    gpx: () => createGpx(shareRecord, onEncodingProgress),
    csv: () => createCsv(shareRecord, options.units),
  };
  return {
    name: `${createBaseName(shareRecord.climb)}.${format}`,
    mimeType: MIME_TYPES[format],
    content: await encoders[format](),
  };
}

/** The leading date also prevents an empty, hidden or reserved file name. */
function createBaseName({ name, createdAt, utcOffsetMin }: Climb): string {
  const date = formatLocalDate(Date.parse(createdAt), utcOffsetMin, "yyyy-MM-dd");
  return sanitizeFileName(`${date} ${[...name].slice(0, MAX_NAME_CODE_POINTS).join("")}`);
}
