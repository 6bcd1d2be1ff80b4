import { getLinkingURL, parse } from "expo-linking";
import { z } from "zod";

import { UNIT_SYSTEMS } from "@/lib/units";

import { CLIMB_SET_NAMES } from "./sampleClimbs";

export const SCENARIO_NAMES = [
  "multiPitch",
  "sport",
  "canyon",
  "alpine",
  "noisy",
  "noSensor",
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const launchOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  /** Simulated seconds per second while recording. 0 stops the simulated clock. */
  speed: z.coerce.number().min(0).default(100),
  panel: z.enum(["visible", "hidden"]).default("visible"),
  climbs: z.enum(CLIMB_SET_NAMES).optional(),
  /** Adds this multiple of the usual data: 100 climbs, one of them 6 hours long. */
  benchmarkScale: z.coerce.number().int().min(1).max(10).optional(),
  units: z.enum(UNIT_SYSTEMS).optional(),
  permissions: z.enum(["granted", "denied", "undetermined"]).default("granted"),
});

const launchUrl = getLinkingURL();

/** The query parameters of the URL that opened the dev entry point. */
export const launchOptions = launchOptionsSchema.parse(
  launchUrl ? (parse(launchUrl).queryParams ?? {}) : {},
);
