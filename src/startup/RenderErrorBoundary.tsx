import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { FailureState } from "@/components/common/FailureState";
import { Screen } from "@/components/common/Screen";

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <FailureState
        title="This screen stopped working"
        message="Your climbs are still saved, and a recording in progress carries on."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

export function RenderErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
