import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { selectNewCloudClimbs } from "../cloudState";
import { RestorePanel } from "./RestorePanel";
import { SyncNoticePanel } from "./SyncNoticePanel";
import { useCloudState } from "../hooks/useCloud";

/** Shows the first notice that isn't dismissed, and offers the climbs from other phones. */
export function ClimbListNotices(): ReactNode {
  const notice = useCloudState(({ notices }) => notices[0]);
  const newClimbs = useCloudState(useShallow(selectNewCloudClimbs));
  return (
    <>
      {notice && <SyncNoticePanel notice={notice} />}
      <RestorePanel climbs={newClimbs} />
    </>
  );
}
