/** Design tokens. Tailwind and SVG code both read them from this module. */
export const colors = {
  background: "#0A0B0D",
  bar: "#101114",
  panel: "#15171B",
  control: "#20232A",
  selected: "#2D313A",
  border: "#272A32",
  foreground: "#F5F5F2",
  secondary: "#C6C9D0",
  muted: "#989DA8",
  inverse: "#1A0B00",
  accent: "#FF8A3D",
  climb: "#FF8A3D",
  rappel: "#4CC9FF",
  rest: "#7C8391",
  warning: "#FFD83D",
  destructive: "#FF7A7A",
  success: "#5FD99A",
} as const;

export type ColorName = keyof typeof colors;

/** React Native selects a font face by its name, so each weight is a family. */
export const fontFamilies = {
  sans: "Archivo_400Regular",
  "sans-semibold": "Archivo_600SemiBold",
  "sans-bold": "Archivo_700Bold",
  "sans-extrabold": "Archivo_800ExtraBold",
  mono: "IBMPlexMono_500Medium",
  "mono-semibold": "IBMPlexMono_600SemiBold",
} as const;

export const typeScale = {
  display: { fontSize: 80, lineHeight: 84 },
  title: { fontSize: 28, lineHeight: 34 },
  figure: { fontSize: 21, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 11, lineHeight: 16 },
} as const;

export const geometry = { gutter: 16, radius: 14 } as const;

export const TRANSITION_DURATION_MS = 200;

/** Largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 1.5;
