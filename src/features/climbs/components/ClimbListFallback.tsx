import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { FailureState } from "@/components/common/FailureState";
import { LoadingIndicator } from "@/components/common/LoadingIndicator";

/** The loading or error state of the `query` for all climbs. */
export function ClimbListFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isPending) return <LoadingIndicator label="Loading your climbs" />;
  return (
    <FailureState
      title="Your climbs didn't load"
      message="They are still on your phone. Try again, or restart Halfrope."
      onRetry={() => void query.refetch()}
    />
  );
}
