import type { ReactNode } from "react";
import { View } from "react-native";

import { LabeledProgress } from "@/components/common/LabeledProgress";
import { Notice } from "@/components/common/Notice";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import { useProgressMutation } from "@/lib/useProgressMutation";
import { useServices } from "@/services/ServicesContext";

import { CLOUD_FAILURES } from "../cloudMessages";
import { CloudFailureNotice } from "./CloudFailureNotice";
import { ShareCodePanel } from "./ShareCodePanel";
import { useActiveShares, useCloudController } from "../hooks/useCloud";
import type { SharePackage } from "../types";

interface ShareCodeSectionProps {
  climbId: string;
  /** Resolves to the package that the code will hold. */
  buildPackage: (onProgress: ProgressListener) => Promise<SharePackage>;
}

export function ShareCodeSection({ climbId, buildPackage }: ShareCodeSectionProps): ReactNode {
  const { cloudClient } = useServices();
  const controller = useCloudController();
  const shares = useActiveShares(climbId);
  const creation = useProgressMutation<void, void>(
    async (_variables, onProgress) =>
      controller.createShare(climbId, await buildPackage(scaleProgress(onProgress, 0, 0.8))),
    { meta: { showsOwnError: true } },
  );

  function renderContent(): ReactNode {
    if (cloudClient === null) return <Notice icon="cloud-off" {...CLOUD_FAILURES.notConfigured} />;
    if (shares.length > 0) {
      return shares.map((share) => <ShareCodePanel key={share.code} share={share} />);
    }
    if (creation.isPending) {
      return (
        <Panel>
          <LabeledProgress label="Creating the code" fraction={creation.progressFraction} />
        </Panel>
      );
    }
    return (
      <>
        <CloudFailureNotice error={creation.error} consequence="No code was created." />
        <RowGroup>
          <ButtonRow
            icon="link"
            label="Create a share code"
            description="Anyone with the code can open the climb for 30 days"
            onPress={() => creation.mutate()}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="mt-1.5">
        Share code
      </Text>
      {renderContent()}
    </View>
  );
}
