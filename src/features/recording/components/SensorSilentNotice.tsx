import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Notice } from "@/components/common/Notice";

import { PhoneSettingsButton } from "./PhoneSettingsButton";

/** iOS reports a denied Motion permission only by delivering no readings. */
export function SensorSilentNotice(): ReactNode {
  const isIos = Platform.OS === "ios";
  const advice = isIos
    ? "Check that Motion & Fitness is allowed for Halfrope."
    : "If this lasts, turn off battery saver or restart your phone.";
  return (
    <Notice
      severity="error"
      title="No reading from the pressure sensor"
      message={`There is no height and no rope warning without it. ${advice}`}
    >
      {isIos && <PhoneSettingsButton />}
    </Notice>
  );
}
