import { max } from "d3-array";

import type { LogEntry } from "@/features/tracking/timeline/timelineLog";

/** The part of the diagram that one pitch's row draws. */
export interface PitchLine {
  /** 0 for the pitch that starts on the ground. */
  indexInRoute: number;
  /** The pitch's distance divided by that of the longest pitch. */
  lengthRatio: number;
}

export function getStartHeight(entry: LogEntry): number {
  return entry.segments[0]?.startHeightM ?? 0;
}

function getEndHeight(entry: LogEntry): number {
  return getStartHeight(entry) + entry.heightM;
}

/**
 * True if `entry` reaches nearer to the base of `route` than to its top. The test is relative, so
 * neither weather drift nor a short rappel on a ridge affects it.
 */
function endsRoute(route: readonly LogEntry[], entry: LogEntry): boolean {
  const firstPitch = route[0];
  const lastPitch = route.at(-1);
  if (!firstPitch || !lastPitch) return false;
  const middleHeightM = (getStartHeight(firstPitch) + getEndHeight(lastPitch)) / 2;
  return Math.min(getStartHeight(entry), getEndHeight(entry)) < middleHeightM;
}

function groupPitchesIntoRoutes(entries: readonly LogEntry[]): LogEntry[][] {
  const finishedRoutes: LogEntry[][] = [];
  let route: LogEntry[] = [];
  for (const entry of entries) {
    if (endsRoute(route, entry)) {
      finishedRoutes.push(route);
      route = [];
    }
    if (entry.kind === "pitch") route.push(entry);
  }
  return [...finishedRoutes, route];
}

/** Returns the rows from top to bottom: the routes in time order, each with its top pitch first. */
export function createPitchDiagram(
  entries: readonly LogEntry[],
): { entry: LogEntry; line: PitchLine }[] {
  const routes = groupPitchesIntoRoutes(entries);
  const longestDistanceM = max(routes.flat(), (pitch) => pitch.distanceM) || 1;
  return routes.flatMap((route) =>
    route
      .map((entry, indexInRoute) => ({
        entry,
        line: { indexInRoute, lengthRatio: (entry.distanceM ?? 0) / longestDistanceM },
      }))
      .reverse(),
  );
}
