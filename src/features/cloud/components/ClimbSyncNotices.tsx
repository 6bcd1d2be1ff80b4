import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";

import { describeUploadFailure } from "../cloudMessages";
import { SyncNoticePanel } from "./SyncNoticePanel";
import { useCloudState, useSyncStatus } from "../hooks/useCloud";

export function UploadFailureNotice({ climbId }: { climbId: string }): ReactNode {
  const status = useSyncStatus(climbId);
  const error = useCloudState(({ itemErrors, syncError }) => itemErrors.get(climbId) ?? syncError);
  if (status !== "notSynced" || error === null) return null;
  return <Notice severity="warning" icon="cloud-off" {...describeUploadFailure(error)} />;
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
