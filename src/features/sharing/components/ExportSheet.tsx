import type { ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbRecord } from "@/features/tracking/types";

import { ExportStatus } from "./ExportStatus";
import { PrivacySwitches } from "./PrivacySwitches";
import { useFileExport } from "../hooks/useFileExport";
import { useHasTrack } from "../hooks/useHasTrack";

interface ExportSheetProps {
  record: ClimbRecord;
  onClose: () => void;
}

function getGpxDisabledReason(hasTrack: boolean, shareIncludesTrack: boolean): string | null {
  if (!hasTrack) return "Needs a GPS track, and this climb has none";
  return shareIncludesTrack ? null : "Turn on GPS track to export it";
}

export function ExportSheet({ record, onClose }: ExportSheetProps): ReactNode {
  const fileExport = useFileExport(record);
  const { exportFile, isPending, progressFraction, error } = fileExport;
  const hasTrack = useHasTrack(record);
  const gpxDisabledReason = getGpxDisabledReason(hasTrack, useSettings().shareIncludesTrack);
  const hasStatus = progressFraction !== null || error !== null;
  return (
    <Sheet
      title="Export"
      footer={hasStatus ? <ExportStatus fileExport={fileExport} /> : undefined}
      onClose={onClose}
    >
      <PrivacySwitches climb={record.climb} hasTrack={hasTrack} />
      <RowGroup title="Format">
        <ButtonRow
          icon="file"
          label="Halfrope file"
          description="For replay in Halfrope, as .climb.json"
          disabled={isPending}
          onPress={() => exportFile("climb.json")}
        />
        <ButtonRow
          icon="map"
          label="GPX track"
          description={gpxDisabledReason ?? "For map apps, with barometric elevation"}
          disabled={isPending || gpxDisabledReason !== null}
          onPress={() => exportFile("gpx")}
        />
        <ButtonRow
          icon="grid"
          label="CSV pitch log"
          description="For spreadsheets, with grades and notes"
          disabled={isPending}
          onPress={() => exportFile("csv")}
        />
      </RowGroup>
    </Sheet>
  );
}
