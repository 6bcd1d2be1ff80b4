import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";

import { describeSyncNotice } from "../cloudMessages";
import { useCloudController } from "../hooks/useCloud";
import type { SyncNotice } from "../types";

export function SyncNoticePanel({ notice }: { notice: SyncNotice }): ReactNode {
  const dismissal = useMutation({ mutationFn: useCloudController().dismissNotice });
  return (
    <Notice severity="warning" icon="copy" {...describeSyncNotice(notice)}>
      <Button
        label="Got it"
        variant="secondary"
        size="medium"
        onPress={() => dismissal.mutate(notice)}
      />
    </Notice>
  );
}
