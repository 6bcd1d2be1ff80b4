import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { TYPICAL_DRIFT_M_PER_HOUR } from "@/features/tracking/pressure";
import { formatLength } from "@/lib/formatNumber";

import { useSnapshot } from "../../hooks/useRecording";
import { PhoneSettingsButton } from "../PhoneSettingsButton";
import { SensorSilentNotice } from "../SensorSilentNotice";
import { VolumeNotice } from "../VolumeNotice";

/** Says why the figures have stopped. */
export function InterruptionNotice(): ReactNode {
  const isPaused = useSnapshot(({ climb }) => climb.status === "paused");
  const isSensorSilent = useSnapshot((snapshot) => snapshot.isSensorSilent);
  if (isSensorSilent) return <SensorSilentNotice />;
  if (!isPaused) return null;
  return (
    <Notice
      severity="warning"
      icon="pause"
      title="Recording is paused"
      message="No rope warnings until you resume."
    />
  );
}

/** Problems that the climber can fix while the recording continues. */
export function ProblemNotices(): ReactNode {
  const hasSaveFailed = useSnapshot((snapshot) => snapshot.hasSaveFailed);
  const isNoisy = useSnapshot((snapshot) => snapshot.isNoisy);
  const screenOffBlocker = useSnapshot((snapshot) => snapshot.screenOffBlocker);
  return (
    <>
      {hasSaveFailed && (
        <Notice
          severity="error"
          title="This climb isn't being saved"
          message="Free some storage without closing Halfrope. It is still recording, and tries again every 10 seconds."
        />
      )}
      {screenOffBlocker === "service" && (
        <Notice
          severity="warning"
          title="Keep the screen on"
          message="Your phone didn't let Halfrope run in the background, so locking it would interrupt the recording."
        />
      )}
      {screenOffBlocker === "location" && (
        <Notice
          severity="warning"
          title="Keep the screen on"
          message="Without location, an iPhone interrupts the recording when it locks. Allow location to climb with the screen off."
        >
          <PhoneSettingsButton />
        </Notice>
      )}
      <VolumeNotice />
      {isNoisy && (
        <Notice
          severity="warning"
          icon="wind"
          title="The pressure reading is noisy"
          message="Pitches and warnings may come late. Try a looser pocket, out of the wind."
        />
      )}
    </>
  );
}

export function DriftNotice(): ReactNode {
  const { units } = useSettings();
  if (!useSnapshot(({ figures }) => figures.showDriftNote)) return null;
  return (
    <Notice
      icon="cloud"
      title="Drift may reduce accuracy"
      message={`Weather can shift the height by ${formatLength(TYPICAL_DRIFT_M_PER_HOUR, units)} an hour, or more in a front.`}
    />
  );
}
