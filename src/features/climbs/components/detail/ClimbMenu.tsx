import { useState, type ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import type { Climb } from "@/features/tracking/types";

import { ClimbNoteSheet } from "./ClimbNoteSheet";
import { useClimbRecord } from "../../hooks/useClimbQueries";

interface ClimbMenuProps {
  climb: Climb;
  onClimbAgain: () => void;
  onDelete: () => void;
}

export function ClimbMenu({ climb, onClimbAgain, onDelete }: ClimbMenuProps): ReactNode {
  const record = useClimbRecord(climb.id).data;
  const [openSheet, setOpenSheet] = useState<"menu" | "note" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectAction(runAction: () => void): void {
    closeSheet();
    runAction();
  }

  return (
    <>
      <IconButton icon="more-horizontal" label="More" onPress={() => setOpenSheet("menu")} />
      {openSheet === "menu" && (
        <Sheet title={climb.name} onClose={closeSheet}>
          <RowGroup>
            <ButtonRow
              icon="repeat"
              label="Climb this again"
              onPress={() => selectAction(onClimbAgain)}
            />
            {!climb.sharedFrom && (
              <ButtonRow
                icon="edit-3"
                label={climb.note === "" ? "Add a note" : "Edit note"}
                disabled={!record}
                onPress={() => setOpenSheet("note")}
              />
            )}
            <ButtonRow
              icon="trash-2"
              label="Delete"
              color="destructive"
              trailing={null}
              onPress={() => selectAction(onDelete)}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === "note" && record && <ClimbNoteSheet record={record} onClose={closeSheet} />}
    </>
  );
}
