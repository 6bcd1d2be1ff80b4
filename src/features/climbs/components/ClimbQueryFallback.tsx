import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { FailureState } from "@/components/common/FailureState";
import { LoadingIndicator } from "@/components/common/LoadingIndicator";
import { Button } from "@/components/ui/Button";

/** The loading, error or not-found state of a `query` that has no climb to show. */
export function ClimbQueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  const navigation = useNavigation();
  if (query.isPending) return <LoadingIndicator label="Loading the climb" />;
  if (query.isError) {
    return (
      <FailureState
        title="This climb didn't load"
        message="It is still on your phone. Try again, or restart Halfrope."
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <EmptyState title="This climb isn't on your phone" message="It may have been deleted.">
      <Button
        label="Go to Climbs"
        variant="secondary"
        onPress={() => navigation.navigate("Tabs", { screen: "Climbs" }, { pop: true })}
      />
    </EmptyState>
  );
}
