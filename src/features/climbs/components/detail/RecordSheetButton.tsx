import { useState, type ComponentType, type ReactNode } from "react";

import type { IconName } from "@/components/ui/Icon";
import type { ClimbRecord } from "@/features/tracking/types";

import { useClimbRecord } from "../../hooks/useClimbQueries";
import { ActionButton } from "../ActionButton";

interface RecordSheetButtonProps {
  icon: IconName;
  label: string;
  climbId: string;
  sheet: ComponentType<{ record: ClimbRecord; onClose: () => void }>;
}

/** An action button that opens `sheet` as soon as the climb's samples have loaded. */
export function RecordSheetButton({
  climbId,
  sheet: RecordSheet,
  ...buttonProps
}: RecordSheetButtonProps): ReactNode {
  const query = useClimbRecord(climbId);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    if (query.isError) void query.refetch();
    setIsOpen(true);
  }

  return (
    <>
      <ActionButton {...buttonProps} isBusy={isOpen && query.isPending} onPress={openSheet} />
      {isOpen && query.data && <RecordSheet record={query.data} onClose={() => setIsOpen(false)} />}
    </>
  );
}
