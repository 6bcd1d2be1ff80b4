import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";

import { EmptyState } from "./EmptyState";

interface FailureStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureState({ title, message, onRetry }: FailureStateProps): ReactNode {
  return (
    <EmptyState title={title} message={message} icon="alert-circle" color="destructive">
      <Button label="Try again" icon="rotate-ccw" variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}
