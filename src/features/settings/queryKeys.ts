export const settingsQueryKeys = {
  settings: ["settings"],
  routePresets: ["routePresets"],
} as const;
