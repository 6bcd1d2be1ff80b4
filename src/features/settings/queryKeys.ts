export const settingsQueryKeys = {
  settings: ["settings"],
  routePresets: ["routePresets"],
  accessibilityService: ["accessibilityService"],
} as const;
