export const climbQueryKeys = {
  all: ["climbs"],
  /** Matches the list and each single overview. */
  overviews: ["climbs", "overviews"],
  list: ["climbs", "overviews", "list"],
  getOverviewKey: (climbId: string) => ["climbs", "overviews", "single", climbId] as const,
  getRecordKey: (climbId: string) => ["climbs", "records", climbId] as const,
} as const;

export const REVISION_SAVE_MUTATION_KEY = ["saveClimbRevision"] as const;
