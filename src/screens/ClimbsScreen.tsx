import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { Button } from "@/components/ui/Button";
import { ClimbListFallback } from "@/features/climbs/components/ClimbListFallback";
import { ClimbList } from "@/features/climbs/components/list/ClimbList";
import { useClimbOverviews } from "@/features/climbs/hooks/useClimbQueries";
import { ClimbListNotices } from "@/features/cloud/components/ClimbListNotices";
import { CloudBadge } from "@/features/cloud/components/CloudBadge";
import { CloudDeleteClimbDialog } from "@/features/cloud/components/CloudDeleteClimbDialog";
import { YearTotalsButton } from "@/features/logbook/components/YearTotalsButton";
import type { Climb } from "@/features/tracking/types";

function renderCloudBadge(climb: Climb): ReactNode {
  return <CloudBadge climbId={climb.id} />;
}

export function ClimbsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useClimbOverviews();
  const [climbToDelete, setClimbToDelete] = useState<Climb | null>(null);
  const openClimb = useCallback(
    (climb: Climb) => navigation.navigate("ClimbDetail", { climbId: climb.id }),
    [navigation],
  );
  const hasClimbs = query.isSuccess && query.data.length > 0;
  const isEmpty = query.isSuccess && !hasClimbs;

  const importButton = (
    <Button
      label="Import"
      icon="download"
      variant="outline"
      size="pill"
      className="bg-panel"
      onPress={() => navigation.navigate("Import")}
    />
  );

  return (
    <Screen header={<TabHeader title="Climbs" trailing={importButton} />} isScrollable={!hasClimbs}>
      {!query.isSuccess && <ClimbListFallback query={query} />}
      {isEmpty && <ClimbListNotices />}
      {isEmpty && (
        <EmptyState
          title="No climbs yet — start one from Live"
          message="Every pitch, rappel and rest you record will be here."
          color="accent"
        >
          <Button
            label="Go to Live"
            onPress={() => navigation.navigate("Tabs", { screen: "Live" })}
          />
        </EmptyState>
      )}
      {hasClimbs && (
        <ClimbList
          overviews={query.data}
          header={
            <View className="gap-3">
              <ClimbListNotices />
              <YearTotalsButton
                overviews={query.data}
                onPress={() => navigation.navigate("Logbook")}
              />
            </View>
          }
          renderBadge={renderCloudBadge}
          onOpen={openClimb}
          onDelete={setClimbToDelete}
        />
      )}
      {climbToDelete && (
        <CloudDeleteClimbDialog
          climb={climbToDelete}
          onDeleted={() => setClimbToDelete(null)}
          onCancel={() => setClimbToDelete(null)}
        />
      )}
    </Screen>
  );
}
