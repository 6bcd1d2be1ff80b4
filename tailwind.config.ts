import type { Config } from "tailwindcss";

import { colors, fontFamilies, geometry, typeScale } from "./src/lib/theme";

const fontSizes = Object.fromEntries(
  Object.entries(typeScale).map(([name, { fontSize, lineHeight }]): [string, [string, string]] => [
    name,
    [`${fontSize}px`, `${lineHeight}px`],
  ]),
);

const config: Config = {
  content: {
    relative: true,
    files: ["./src/**/*.{ts,tsx}", "./dev/*.tsx", "./dev/panel/**/*.tsx"],
  },
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require("nativewind/preset") as Config],
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontSize: fontSizes,
    extend: {
      borderRadius: { panel: `${geometry.radius}px` },
      // On a phone the preset extends these two, which would override values set outside `extend`.
      fontFamily: fontFamilies,
      letterSpacing: { tighter: "-2px", tight: "-0.5px", wide: "1px" },
    },
  },
};

export default config;
