import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { ShareCodeSection } from "@/features/cloud/components/ShareCodeSection";
import type { ClimbRecord } from "@/features/tracking/types";

import { ExportStatus } from "./ExportStatus";
import { PrivacySwitches } from "./PrivacySwitches";
import { useFileExport } from "../hooks/useFileExport";
import { useHasTrack } from "../hooks/useHasTrack";
import { useSharePackageBuilder } from "../hooks/useSharePackageBuilder";

interface ShareSheetProps {
  record: ClimbRecord;
  onClose: () => void;
}

export function ShareSheet({ record, onClose }: ShareSheetProps): ReactNode {
  const fileExport = useFileExport(record);
  const hasTrack = useHasTrack(record);
  const buildPackage = useSharePackageBuilder(record);
  const footer = (
    <>
      <ExportStatus fileExport={fileExport} />
      <Button
        label="Send as a file"
        icon="share"
        isBusy={fileExport.isPending}
        onPress={() => fileExport.exportFile("climb.json")}
      />
    </>
  );
  return (
    <Sheet
      title="Share"
      description="Your partner gets the log, your notes and the replay."
      footer={footer}
      onClose={onClose}
    >
      <PrivacySwitches climb={record.climb} hasTrack={hasTrack} />
      <ShareCodeSection climbId={record.climb.id} buildPackage={buildPackage} />
    </Sheet>
  );
}
