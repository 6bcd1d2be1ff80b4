import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui/Icon";
import { colors, fontFamilies, geometry, typeScale } from "@/lib/theme";

/** Keeps a toast clear of the Back button and the other controls of a header. */
const HEADER_OFFSET = 64;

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
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      offset={insets.top + HEADER_OFFSET}
      theme="dark"
      toastOptions={TOAST_STYLES}
      icons={TOAST_ICONS}
    />
  );
}
