export const recordingQueryKeys = {
  barometerAvailability: ["recording", "barometerAvailability"],
  volume: ["recording", "volume"],
} as const;
