import type { ReactNode } from "react";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui/Icon";
import { colors, fontFamilies, geometry, typeScale } from "@/lib/theme";

const TOAST_STYLES = {
  style: { backgroundColor: colors.selected, borderRadius: geometry.radius },
  titleStyle: {
    ...typeScale.body,
    fontFamily: fontFamilies["sans-semibold"],
    fontWeight: "normal",
    color: colors.foreground,
  },
  descriptionStyle: {
    ...typeScale.caption,
    fontFamily: fontFamilies.sans,
    color: colors.secondary,
  },
} as const;

const TOAST_ICONS = {
  success: <Icon name="check-circle" color="success" />,
  info: <Icon name="info" color="secondary" />,
  warning: <Icon name="alert-triangle" color="warning" />,
  error: <Icon name="alert-circle" color="destructive" />,
};

export function ToastHost(): ReactNode {
  return <Toaster theme="dark" toastOptions={TOAST_STYLES} icons={TOAST_ICONS} />;
}
