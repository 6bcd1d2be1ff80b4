import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { ActionButton } from "@/features/climbs/components/ActionButton";
import { ClimbQueryFallback } from "@/features/climbs/components/ClimbQueryFallback";
import { ClimbMenu } from "@/features/climbs/components/detail/ClimbMenu";
import { ClimbSections } from "@/features/climbs/components/detail/ClimbSections";
import { RecordSheetButton } from "@/features/climbs/components/detail/RecordSheetButton";
import { useClimbOverview, useClimbRecord } from "@/features/climbs/hooks/useClimbQueries";
import { ClimbSyncNotices } from "@/features/cloud/components/ClimbSyncNotices";
import { CloudDeleteClimbDialog } from "@/features/cloud/components/CloudDeleteClimbDialog";
import { SaveToCloudButton } from "@/features/cloud/components/SaveToCloudButton";
import { ExportSheet } from "@/features/sharing/components/ExportSheet";
import { SharedClimbNotice } from "@/features/sharing/components/SharedClimbNotice";
import { ShareSheet } from "@/features/sharing/components/ShareSheet";
import type { StackScreenProps } from "@/navigation/types";

export function ClimbDetailScreen({
  navigation,
  route,
}: StackScreenProps<"ClimbDetail">): ReactNode {
  const { climbId } = route.params;
  const query = useClimbOverview(climbId);
  const record = useClimbRecord(climbId).data ?? undefined;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const overview = query.data;
  if (!overview) {
    return (
      <Screen header={<StackHeader />}>
        <ClimbQueryFallback query={query} />
      </Screen>
    );
  }
  const { climb } = overview;

  const menu = (
    <ClimbMenu
      climb={climb}
      onClimbAgain={() =>
        navigation.popTo("Tabs", { screen: "Live", params: { referenceClimbId: climbId } })
      }
      onDelete={() => setIsConfirmingDeletion(true)}
    />
  );

  const notice = climb.sharedFrom ? (
    <SharedClimbNotice
      record={record}
      onCopySaved={(copyId) => navigation.replace("ClimbDetail", { climbId: copyId })}
    />
  ) : (
    <ClimbSyncNotices climbId={climbId} />
  );

  const footer = (
    <>
      <View className="-mx-4 -mt-2 flex-row gap-1 border-t border-border px-4 pt-1.5">
        {!climb.sharedFrom && (
          <ActionButton
            icon="edit-2"
            label="Edit"
            onPress={() => navigation.navigate("EditClimb", { climbId })}
          />
        )}
        {!climb.sharedFrom && <SaveToCloudButton climbId={climbId} />}
        <RecordSheetButton icon="share-2" label="Share" climbId={climbId} sheet={ShareSheet} />
        <RecordSheetButton icon="file-text" label="Export" climbId={climbId} sheet={ExportSheet} />
      </View>
      <Button
        label="Replay"
        icon="play"
        onPress={() => navigation.navigate("Replay", { climbId })}
      />
    </>
  );

  return (
    <Screen header={<StackHeader trailing={menu} />} footer={footer} isScrollable={false}>
      <ClimbSections key={climbId} overview={overview} notice={notice} />
      {isConfirmingDeletion && (
        <CloudDeleteClimbDialog
          climb={climb}
          onDeleted={() => navigation.goBack()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
