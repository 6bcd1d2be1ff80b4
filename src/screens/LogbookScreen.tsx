import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { ClimbListFallback } from "@/features/climbs/components/ClimbListFallback";
import { useClimbOverviews } from "@/features/climbs/hooks/useClimbQueries";
import { Logbook } from "@/features/logbook/components/Logbook";
import type { StackScreenProps } from "@/navigation/types";

export function LogbookScreen({ navigation }: StackScreenProps<"Logbook">): ReactNode {
  const query = useClimbOverviews();
  return (
    <Screen header={<StackHeader title="Logbook" />}>
      {query.isSuccess ? (
        <Logbook
          overviews={query.data}
          onOpenClimb={(climbId) => navigation.navigate("ClimbDetail", { climbId })}
        />
      ) : (
        <ClimbListFallback query={query} />
      )}
    </Screen>
  );
}
