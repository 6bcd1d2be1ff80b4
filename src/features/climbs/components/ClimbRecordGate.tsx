import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import type { ClimbRecord } from "@/features/tracking/types";

import { ClimbQueryFallback } from "./ClimbQueryFallback";
import { useClimbRecord } from "../hooks/useClimbQueries";

interface ClimbRecordGateProps {
  climbId: string;
  /** The header of the loading, error and not-found screens. */
  header: ReactNode;
  /** Renders the whole screen, its own header included. */
  children: (record: ClimbRecord) => ReactNode;
}

export function ClimbRecordGate({ climbId, header, children }: ClimbRecordGateProps): ReactNode {
  const query = useClimbRecord(climbId);
  if (query.data) return children(query.data);
  return (
    <Screen header={header}>
      <ClimbQueryFallback query={query} />
    </Screen>
  );
}
