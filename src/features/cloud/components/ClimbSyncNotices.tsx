import type { ReactNode } from "react";

import { CloudFailureNotice } from "./CloudFailureNotice";
import { SyncNoticePanel } from "./SyncNoticePanel";
import { useCloudState, useSyncStatus } from "../hooks/useCloud";

export function UploadFailureNotice({ climbId }: { climbId: string }): ReactNode {
  const status = useSyncStatus(climbId);
  const error = useCloudState(({ itemErrors, syncError }) => itemErrors.get(climbId) ?? syncError);
  if (status !== "notSynced") return null;
  return <CloudFailureNotice error={error} consequence="The climb is safe on this phone." />;
}

/** Tells of one climb's conflict, and why its upload failed. */
export function ClimbSyncNotices({ climbId }: { climbId: string }): ReactNode {
  const notice = useCloudState(({ notices }) => notices.find((item) => item.climbId === climbId));
  return (
    <>
      {notice && <SyncNoticePanel notice={notice} />}
      <UploadFailureNotice climbId={climbId} />
    </>
  );
}
