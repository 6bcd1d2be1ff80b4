import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { useSettings } from "@/features/settings/hooks/useSettings";

import { useCloudController } from "../hooks/useCloud";
import type { StoredShare } from "../types";
import { CloudFailureNotice } from "./CloudFailureNotice";
import { CopyableShareCode } from "./CopyableShareCode";

/** Hides a code that holds data whose switch is off, so that the user doesn't send it on. */
export function ShareCodePanel({ share }: { share: StoredShare }): ReactNode {
  const { shareIncludesTrack, shareIncludesBodyWeight } = useSettings();
  const revocation = useMutation({
    mutationFn: useCloudController().revokeShare,
    meta: { showsOwnError: true },
  });
  const excludedLabels = [
    share.hasTrack && !shareIncludesTrack && "GPS track",
    share.hasBodyWeight && !shareIncludesBodyWeight && "body weight",
  ].filter(Boolean);

  return (
    <Panel className="gap-2.5 pb-1">
      {excludedLabels.length === 0 ? (
        <CopyableShareCode share={share} />
      ) : (
        <Notice
          severity="warning"
          title={`Your code still includes the ${excludedLabels.join(" and ")}`}
          message="Stop sharing, then create a new code."
        />
      )}
      <CloudFailureNotice error={revocation.error} consequence="The code may still work." />
      <Button
        label="Stop sharing"
        variant="ghost"
        color="destructive"
        size="medium"
        className="-mt-1.5"
        isBusy={revocation.isPending}
        onPress={() => revocation.mutate(share)}
      />
    </Panel>
  );
}
