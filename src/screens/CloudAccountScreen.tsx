import { useState, type ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { CLOUD_FAILURES } from "@/features/cloud/cloudMessages";
import { selectSyncCounts } from "@/features/cloud/cloudState";
import { AccountCodePanel } from "@/features/cloud/components/account/AccountCodePanel";
import { CloudOnlyClimbs } from "@/features/cloud/components/account/CloudOnlyClimbs";
import { EnterCodeSheet } from "@/features/cloud/components/account/EnterCodeSheet";
import { SaveAllButton } from "@/features/cloud/components/account/SaveAllButton";
import { StopAllSharesRow } from "@/features/cloud/components/account/StopAllSharesRow";
import { SyncSummary } from "@/features/cloud/components/account/SyncSummary";
import { KeepCodeSheet } from "@/features/cloud/components/KeepCodeSheet";
import { useCloudState } from "@/features/cloud/hooks/useCloud";
import { useServices } from "@/services/ServicesContext";

export function CloudAccountScreen(): ReactNode {
  const { cloudClient } = useServices();
  const accountKey = useCloudState(({ account }) => account?.key);
  const hasSyncedClimb = useCloudState((state) => selectSyncCounts(state).syncedCount > 0);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  function renderContent(): ReactNode {
    if (cloudClient === null) {
      return <EmptyState icon="cloud-off" {...CLOUD_FAILURES.notConfigured} />;
    }
    if (accountKey === undefined) {
      return (
        <EmptyState
          icon="key"
          color="accent"
          title="No account code yet"
          message="You get one when you first save a climb to the cloud. Coming from another phone? Enter its code to bring your climbs here."
        >
          <Button label="Enter a code" onPress={() => setIsEnteringCode(true)} />
          <SaveAllButton />
        </EmptyState>
      );
    }
    return (
      <>
        <AccountCodePanel key={accountKey} accountKey={accountKey} />
        <CloudOnlyClimbs />
        <SyncSummary />
        <RowGroup title="From another phone">
          <ButtonRow
            icon="key"
            label="Enter a code"
            description="Restore the climbs saved with it"
            onPress={() => setIsEnteringCode(true)}
          />
        </RowGroup>
        <RowGroup title="Sharing">
          <StopAllSharesRow />
        </RowGroup>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title="Cloud account" />}>
      {renderContent()}
      {isEnteringCode && <EnterCodeSheet onClose={() => setIsEnteringCode(false)} />}
      {!isEnteringCode && hasSyncedClimb && <KeepCodeSheet />}
    </Screen>
  );
}
