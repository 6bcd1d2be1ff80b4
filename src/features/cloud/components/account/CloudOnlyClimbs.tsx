import { useState, type ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Icon } from "@/components/ui/Icon";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import { useServices } from "@/services/ServicesContext";

import { selectCloudOnlyClimbs } from "../../cloudState";
import { useClimbRestore } from "../../hooks/useClimbRestore";
import { useCloudState } from "../../hooks/useCloud";
import { RestorePanel } from "../RestorePanel";

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

export function CloudOnlyClimbs(): ReactNode {
  const { clock } = useServices();
  const restoreClimbs = useClimbRestore();
  const climbs = useCloudState(useShallow(selectCloudOnlyClimbs));
  const isRestoring = useCloudState((state) => state.restoreProgress !== null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function formatStartDate(createdAt: string): string {
    return formatLocalDate(Date.parse(createdAt), clock.getUtcOffsetMin(), DATE_PATTERNS.fullDate);
  }

  return (
    <>
      <RestorePanel climbs={climbs} />
      {climbs.length > 0 && !isRestoring && (
        <RowGroup>
          {climbs.slice(0, rowCount).map((climb) => (
            <ButtonRow
              key={climb.cloudId}
              label={climb.name}
              description={`${formatStartDate(climb.createdAt)} · Tap to download`}
              trailing={<Icon name="download" size={18} />}
              onPress={() => restoreClimbs([climb])}
            />
          ))}
          {climbs.length > rowCount && (
            <ButtonRow
              label="Show more"
              trailing={<Icon name="chevron-down" size={18} />}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
