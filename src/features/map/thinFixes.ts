import {
  calculateHorizontalDistance,
  wrapLongitude,
  type Coordinates,
} from "@/features/tracking/geography";
import type { SampleView } from "@/features/tracking/timeline/sampleView";
import { clampValue } from "@/lib/clampValue";

const MAX_WINDOW_COUNT = 600;
const FIXES_PER_WINDOW = 5;
/** A fix within its accuracy of the current cluster is jitter. These bound that radius. */
const MIN_CLUSTER_RADIUS_M = 4;
const MAX_CLUSTER_RADIUS_M = 200;

interface Fix extends Coordinates {
  t: number;
  radiusM: number;
}

/** Reduces the position fixes to at most `MAX_WINDOW_COUNT`, without outliers and jitter. */
export function thinFixes(view: SampleView): Fix[] {
  const fixes = listEvenlySpacedFixes(view, MAX_WINDOW_COUNT * FIXES_PER_WINDOW);
  const medianFixes: Fix[] = [];
  for (let index = 0; index < fixes.length; index += FIXES_PER_WINDOW) {
    medianFixes.push(calculateMedianFix(fixes.slice(index, index + FIXES_PER_WINDOW)));
  }
  return mergeNearbyFixes(medianFixes);
}

/** Returns the first fix of each of at most `maxCount` equal ranges of samples. */
function listEvenlySpacedFixes({ sampleCount, getSample }: SampleView, maxCount: number): Fix[] {
  const stride = Math.ceil(sampleCount / maxCount);
  const fixes: Fix[] = [];
  let index = 0;
  while (index < sampleCount) {
    const { t, lat, lon, gpsAccM } = getSample(index);
    if (lat === null || lon === null) {
      index += 1;
      continue;
    }
    const originLon = fixes[0]?.lon ?? lon;
    const radiusM = clampValue(gpsAccM ?? 0, MIN_CLUSTER_RADIUS_M, MAX_CLUSTER_RADIUS_M);
    fixes.push({ t, lat, lon: originLon + wrapLongitude(lon - originLon), radiusM });
    index += stride - (index % stride);
  }
  return fixes;
}

function calculateMedianFix(fixes: readonly Fix[]): Fix {
  function calculateMedian(field: keyof Fix): number {
    const values = fixes.map((fix) => fix[field]).sort((first, second) => first - second);
    return values[Math.floor(values.length / 2)] ?? 0;
  }
  return {
    t: calculateMedian("t"),
    lat: calculateMedian("lat"),
    lon: calculateMedian("lon"),
    radiusM: calculateMedian("radiusM"),
  };
}

/** Replaces each run of nearby fixes with its mean, weighted by the inverse variance. */
function mergeNearbyFixes(fixes: readonly Fix[]): Fix[] {
  const clusters: Fix[] = [];
  let clusterWeight = 0;
  for (const fix of fixes) {
    const cluster = clusters[clusters.length - 1];
    const weight = 1 / fix.radiusM ** 2;
    if (cluster && isWithinAccuracy(cluster, fix)) {
      clusterWeight += weight;
      const share = weight / clusterWeight;
      cluster.t += (fix.t - cluster.t) * share;
      cluster.lat += (fix.lat - cluster.lat) * share;
      cluster.lon += (fix.lon - cluster.lon) * share;
      cluster.radiusM = Math.min(cluster.radiusM, fix.radiusM);
    } else {
      clusters.push({ ...fix });
      clusterWeight = weight;
    }
  }
  return clusters;
}

function isWithinAccuracy(first: Fix, second: Fix): boolean {
  return calculateHorizontalDistance(first, second) <= Math.max(first.radiusM, second.radiusM);
}
