import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { typeScale } from "./theme";

// Without the custom sizes, tailwind-merge would treat `text-body` as a colour.
const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    classGroups: { "font-size": [{ text: Object.keys(typeScale) }] },
    theme: { borderRadius: ["panel"] },
  },
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
