import { sum } from "d3-array";
import type { ReactNode } from "react";

import { LabeledProgress } from "@/components/common/LabeledProgress";
import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { formatCount, formatNumber } from "@/lib/formatNumber";
import type { CloudClimb } from "@/services/cloud/cloudClient";

import { CloudFailureNotice } from "./CloudFailureNotice";
import { useClimbRestore } from "../hooks/useClimbRestore";
import { useCloudController, useCloudState } from "../hooks/useCloud";

/** Offers `climbs` for download, and shows the progress or the failure of a restore. */
export function RestorePanel({ climbs }: { climbs: readonly CloudClimb[] }): ReactNode {
  const restoreClimbs = useClimbRestore();
  const { stopRestore } = useCloudController();
  const progress = useCloudState((state) => state.restoreProgress);
  const error = useCloudState((state) => state.restoreError);

  if (progress) {
    const label = `Downloading climb ${progress.climbIndex + 1} of ${progress.climbCount}`;
    return (
      <Panel className="gap-3">
        <LabeledProgress label={label} fraction={progress.fraction} />
        {progress.climbIndex + 1 < progress.climbCount && (
          <Button
            label="Stop after this climb"
            variant="secondary"
            size="medium"
            onPress={stopRestore}
          />
        )}
      </Panel>
    );
  }
  if (climbs.length === 0) return null;

  const sizeMb = Math.max(0.1, sum(climbs, ({ sizeBytes }) => sizeBytes) / 1e6);
  return (
    <>
      <CloudFailureNotice error={error} />
      <Notice
        icon="download-cloud"
        title={`${formatCount(climbs.length, "climb")} only in the cloud`}
        message={`${formatNumber(sizeMb, 1)} MB to download to this phone.`}
      >
        <Button
          label={climbs.length === 1 ? "Download" : "Download all"}
          variant="secondary"
          size="medium"
          onPress={() => restoreClimbs(climbs)}
        />
      </Notice>
    </>
  );
}
