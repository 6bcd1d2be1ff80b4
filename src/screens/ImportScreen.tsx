import { useEffect, useEffectEvent, type ReactNode } from "react";

import { LabeledProgress } from "@/components/common/LabeledProgress";
import { Notice } from "@/components/common/Notice";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Panel } from "@/components/ui/Panel";
import { ShareCodeForm } from "@/features/sharing/components/ShareCodeForm";
import { useClimbImport } from "@/features/sharing/hooks/useClimbImport";
import type { StackScreenProps } from "@/navigation/types";
import { useServices } from "@/services/ServicesContext";

export function ImportScreen({ navigation, route }: StackScreenProps<"Import">): ReactNode {
  const { importClimb, pickFile, progressFraction, failure } = useClimbImport(
    ({ climbId, outcome }) => {
      if (outcome === "ownRecording") navigation.popTo("Tabs", { screen: "Live" });
      else navigation.replace("ClimbDetail", { climbId });
    },
  );
  const { cloudClient } = useServices();
  const isImporting = progressFraction !== null;

  const source = route.params;
  const importIncomingClimb = useEffectEvent(importClimb);
  useEffect(() => {
    if (source) importIncomingClimb(source);
  }, [source]);

  return (
    <Screen header={<StackHeader title="Import a climb" />}>
      {failure && <Notice severity="error" {...failure} />}
      {isImporting && (
        <Panel>
          <LabeledProgress label="Importing the climb" fraction={progressFraction} />
        </Panel>
      )}
      <ShareCodeForm
        linkedCode={source && "shareCode" in source ? source.shareCode : null}
        disabled={isImporting}
        onSubmit={importClimb}
      />
      <RowGroup
        title="From a file"
        caption="You can also open a climb file from a message or an email."
      >
        <ButtonRow
          icon="folder"
          label="Choose a file"
          description="Its name ends in .climb.json"
          disabled={isImporting}
          onPress={pickFile}
        />
      </RowGroup>
      {cloudClient && (
        <RowGroup title="From your old phone">
          <ButtonRow
            icon="key"
            label="Restore from the cloud"
            description="With your account code"
            disabled={isImporting}
            onPress={() => navigation.replace("CloudAccount")}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
