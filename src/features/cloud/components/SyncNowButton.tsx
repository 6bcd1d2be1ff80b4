import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";

import { useCloudController, useCloudState } from "../hooks/useCloud";

export function SyncNowButton(): ReactNode {
  const controller = useCloudController();
  const isSyncing = useCloudState((state) => state.isSyncing);
  return (
    <Button
      label="Sync now"
      icon="refresh-cw"
      variant="secondary"
      size="medium"
      isBusy={isSyncing}
      onPress={() => void controller.syncClimbs()}
    />
  );
}
