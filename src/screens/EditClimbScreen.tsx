import type { ReactNode } from "react";

import { StackHeader } from "@/components/common/StackHeader";
import { ClimbRecordGate } from "@/features/climbs/components/ClimbRecordGate";
import { ClimbEditorView } from "@/features/editing/components/ClimbEditorView";
import type { StackScreenProps } from "@/navigation/types";

export function EditClimbScreen({ route }: StackScreenProps<"EditClimb">): ReactNode {
  return (
    <ClimbRecordGate
      climbId={route.params.climbId}
      header={<StackHeader title="Edit climb" isModal />}
    >
      {(record) => <ClimbEditorView storedRecord={record} />}
    </ClimbRecordGate>
  );
}
