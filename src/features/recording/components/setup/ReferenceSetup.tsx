import { useMemo, type ReactNode } from "react";

import { useClimbRecord } from "@/features/climbs/hooks/useClimbQueries";

import { createReferenceRoute } from "../../routeSetup";
import { LiveFallback } from "../LiveFallback";
import { SetupForm } from "./SetupForm";

interface ReferenceSetupProps {
  climbId: string;
  onStart: () => void;
}

/** The setup filled from a past climb. It is the usual setup once that climb is deleted. */
export function ReferenceSetup({ climbId, onStart }: ReferenceSetupProps): ReactNode {
  const { data: record, isError, refetch } = useClimbRecord(climbId);
  const reference = useMemo(() => record && createReferenceRoute(record), [record]);
  if (reference === undefined) return <LiveFallback hasFailed={isError} onRetry={refetch} />;
  return <SetupForm reference={reference} onStart={onStart} />;
}
