import { VOICE_ITEMS, type Settings, type VoiceItem } from "@/features/settings/types";
import type { ClimbFigures } from "@/features/tracking/figures/climbFigures";
import type { RemainingEstimate } from "@/features/tracking/figures/estimates";
import type { FinishForecast } from "@/features/tracking/figures/sunset";
import type { RopeGauge } from "@/features/tracking/trackerTypes";
import type { Climb } from "@/features/tracking/types";
import { STATE_LABELS } from "@/lib/labels";
import type { UnitSystem } from "@/lib/units";

import { formatForecastTimes } from "./forecastTimes";
import {
  formatSpokenCount,
  formatSpokenDuration,
  formatSpokenLength,
  formatSpokenSpeed,
  roundSpokenLength,
} from "./spokenQuantities";

type SpokenFigureName =
  | "state"
  | "pitchNo"
  | "rappelNo"
  | "heightM"
  | "ascentDistanceM"
  | "descentDistanceM"
  | "elapsedMs"
  | "toTop"
  | "toBase"
  | "averageSpeedMps"
  | "caloriesKcal";

/** The moment of a recording that a status describes. */
export interface StatusReport {
  climb: Pick<Climb, "status" | "utcOffsetMin">;
  figures: Pick<ClimbFigures, SpokenFigureName>;
  rope: Pick<RopeGauge, "kind" | "ropeOutM" | "isOff">;
  forecast: FinishForecast;
}

/** Returns the item's sentences, without full stops. An unknown figure has none. */
type ItemDescriber = (report: StatusReport, units: UnitSystem) => string[];

/** Ends with a word, because "pitch 3" followed by "118 metres" would sound like one number. */
function describeState({ climb, figures: { state, pitchNo, rappelNo } }: StatusReport): string {
  if (climb.status === "paused") return STATE_LABELS.paused;
  if (pitchNo !== null) return `Pitch ${pitchNo}, ${state === "climb" ? "climbing" : "resting"}`;
  if (rappelNo !== null)
    return `Rappel ${rappelNo}, ${state === "rappel" ? "descending" : "resting"}`;
  return STATE_LABELS[state];
}

function describeHeight(heightM: number, units: UnitSystem): string {
  if (roundSpokenLength(heightM, units) === 0) return "At start height";
  return `${formatSpokenLength(heightM, units)} ${heightM > 0 ? "above" : "below"} start`;
}

function describeEstimate(
  heading: string,
  { distanceM, count, timeMs }: RemainingEstimate,
  nouns: [singular: string, plural: string],
  units: UnitSystem,
): string[] {
  const parts = [
    distanceM && roundSpokenLength(distanceM, units) && formatSpokenLength(distanceM, units),
    count && formatSpokenCount(count, ...nouns),
    timeMs && `about ${formatSpokenDuration(timeMs)}`,
  ].filter(Boolean);
  return parts.length > 0 ? [`${heading}: ${parts.join(", ")}`] : [];
}

function describeForecast({ forecast, climb }: StatusReport): string[] {
  const { finishTime, sunsetTime } = formatForecastTimes(forecast, climb.utcOffsetMin);
  if (forecast.isAfterSunset) return [`Down by about ${finishTime}, after sunset at ${sunsetTime}`];
  return [
    ...(finishTime ? [`Down by about ${finishTime}`] : []),
    ...(sunsetTime ? [`Sunset at ${sunsetTime}`] : []),
  ];
}

const ITEM_DESCRIBERS: Record<VoiceItem, ItemDescriber> = {
  state: (report) => [describeState(report)],
  height: ({ figures }, units) => [describeHeight(figures.heightM, units)],
  ropeOut: ({ climb, rope }, units) => {
    if (rope.isOff) return ["The rope gauge is off"];
    const isMeasuring = rope.kind !== null && climb.status !== "paused";
    if (!isMeasuring || roundSpokenLength(rope.ropeOutM, units) === 0) return [];
    return [`${formatSpokenLength(rope.ropeOutM, units)} of rope out`];
  },
  totalDistance: ({ figures: { ascentDistanceM, descentDistanceM } }, units) => [
    `${formatSpokenLength(ascentDistanceM, units)} climbed`,
    ...(descentDistanceM > 0 ? [`${formatSpokenLength(descentDistanceM, units)} rappelled`] : []),
  ],
  elapsedTime: ({ figures }) => [`${formatSpokenDuration(figures.elapsedMs)} elapsed`],
  remaining: ({ figures }, units) => [
    ...describeEstimate("To the top", figures.toTop, ["more pitch", "more pitches"], units),
    ...describeEstimate("Back down", figures.toBase, ["rappel", "rappels"], units),
  ],
  finishTime: describeForecast,
  averageSpeed: ({ figures: { averageSpeedMps } }, units) =>
    averageSpeedMps === null ? [] : [`Average speed ${formatSpokenSpeed(averageSpeedMps, units)}`],
  calories: ({ figures: { caloriesKcal } }) =>
    caloriesKcal === null ? [] : [formatSpokenCount(Math.round(caloriesKcal), "calorie")],
};

/** The state is always spoken during a pause, and where no chosen item is known. */
export function composeStatus(
  report: StatusReport,
  { voiceItems, units }: Pick<Settings, "voiceItems" | "units">,
): string {
  const chosenItems = report.climb.status === "paused" ? ["state", ...voiceItems] : voiceItems;
  const sentences = VOICE_ITEMS.filter((item) => chosenItems.includes(item)).flatMap((item) =>
    ITEM_DESCRIBERS[item](report, units),
  );
  return `${sentences.join(". ") || describeState(report)}.`;
}
