import XmlBuilder from "fast-xml-builder";

import { processInSlices, type ProgressListener } from "@/features/climbPackage/slices";
import { calculateHeight, STANDARD_PRESSURE_HPA } from "@/features/tracking/pressure";
import { MAX_SAMPLE_INTERVAL_MS } from "@/features/tracking/sampler";
import type { ClimbRecord } from "@/features/tracking/types";

const SAMPLES_PER_SLICE = 100;

/** The characters that XML 1.0 forbids, even as references. */
const INVALID_XML_PATTERN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const pointBuilder = new XmlBuilder({ ignoreAttributes: false });
// A stop node's content is written unescaped. Here it is the output of `pointBuilder`.
const documentBuilder = new XmlBuilder({ ignoreAttributes: false, stopNodes: ["gpx.trk.trkseg"] });

/** Converts a `record` with no trim and no drift correction to a GPX 1.1 track. */
export async function createGpx(
  record: ClimbRecord,
  onProgress?: ProgressListener,
): Promise<string> {
  const name = record.climb.name.replace(INVALID_XML_PATTERN, "");
  const note = record.climb.note.replace(INVALID_XML_PATTERN, "");
  return documentBuilder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Halfrope",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      metadata: { name, time: record.climb.createdAt },
      trk: { name, desc: note || undefined, trkseg: await buildTrackSegments(record, onProgress) },
    },
  });
}

/** Returns the content of each `trkseg` element. A gap in the recording starts a new one. */
async function buildTrackSegments(
  { climb, samples }: ClimbRecord,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const startEpochMs = Date.parse(climb.createdAt);
  const startElevationM = calculateHeight(climb.startPressureHpa, STANDARD_PRESSURE_HPA);
  const trackSegments: string[][] = [];
  let previousT = -Infinity;

  function buildPoints(startIndex: number, endIndex: number): void {
    for (const { t, heightM, lat, lon } of samples.slice(startIndex, endIndex)) {
      if (t - previousT > MAX_SAMPLE_INTERVAL_MS) trackSegments.push([]);
      previousT = t;
      if (lat === null || lon === null) continue;
      const trkpt = {
        "@_lat": lat.toFixed(6),
        // The longitude range of GPX excludes 180.
        "@_lon": lon.toFixed(6).replace(/^180\./, "-180."),
        ele: (startElevationM + heightM).toFixed(2),
        time: new Date(startEpochMs + t).toISOString(),
      };
      trackSegments.at(-1)?.push(pointBuilder.build({ trkpt }));
    }
  }

  await processInSlices(samples.length, SAMPLES_PER_SLICE, buildPoints, onProgress);
  return trackSegments.filter((points) => points.length > 0).map((points) => points.join("\n"));
}
