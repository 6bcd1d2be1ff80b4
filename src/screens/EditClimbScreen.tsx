import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { ClimbRecordGate } from "@/features/climbs/components/ClimbRecordGate";
import { ClimbEditorView } from "@/features/editing/components/ClimbEditorView";
import type { StackScreenProps } from "@/navigation/types";

export function EditClimbScreen({ route }: StackScreenProps<"EditClimb">): ReactNode {
  const header = <StackHeader title="Edit climb" isModal />;
  return (
    <ClimbRecordGate climbId={route.params.climbId} header={header}>
      {(record) =>
        record.climb.sharedFrom ? (
          <Screen header={header}>
            <EmptyState
              icon="lock"
              title="A shared climb is read-only"
              message="Save it as your own copy, then edit the copy."
            />
          </Screen>
        ) : (
          <ClimbEditorView storedRecord={record} />
        )
      }
    </ClimbRecordGate>
  );
}
