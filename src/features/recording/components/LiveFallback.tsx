import type { ReactNode } from "react";

import { FailureState } from "@/components/common/FailureState";
import { LoadingIndicator } from "@/components/common/LoadingIndicator";

import { LiveLayout } from "./LiveLayout";

interface LiveFallbackProps {
  hasFailed: boolean;
  onRetry: () => Promise<unknown>;
}

/** Shown while something that Live depends on loads, or after it has failed to. */
export function LiveFallback({ hasFailed, onRetry }: LiveFallbackProps): ReactNode {
  return (
    <LiveLayout>
      {hasFailed ? (
        <FailureState
          title="Halfrope can't get ready to record"
          message="Nothing was lost. If trying again doesn't help, restart the app."
          onRetry={() => void onRetry()}
        />
      ) : (
        <LoadingIndicator label="Getting ready" />
      )}
    </LiveLayout>
  );
}
