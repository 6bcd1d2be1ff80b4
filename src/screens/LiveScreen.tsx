import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { LiveRecording } from "@/features/recording/components/live/LiveRecording";
import { LiveFallback } from "@/features/recording/components/LiveFallback";
import { ResumeOffer } from "@/features/recording/components/ResumeOffer";
import { SensorUnavailable } from "@/features/recording/components/SensorUnavailable";
import { ReferenceSetup } from "@/features/recording/components/setup/ReferenceSetup";
import { SetupForm } from "@/features/recording/components/setup/SetupForm";
import { useBarometerAvailability } from "@/features/recording/hooks/useBarometerAvailability";
import { useRecordingController, useRecordingState } from "@/features/recording/hooks/useRecording";
import type { TabParamList } from "@/navigation/types";

export function LiveScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, "Live">): ReactNode {
  const { loadInterruptedRecording } = useRecordingController();
  const phase = useRecordingState((state) => state.phase);
  const interruptedRecording = useRecordingState((state) =>
    state.phase === "interrupted" ? state.recording : null,
  );
  const { data: hasBarometer, isError, refetch } = useBarometerAvailability();
  const referenceClimbId = route.params?.referenceClimbId;

  function clearReference(): void {
    navigation.setParams({ referenceClimbId: undefined });
  }

  if (phase === "active") return <LiveRecording />;
  if (interruptedRecording) return <ResumeOffer recording={interruptedRecording} />;
  if (phase !== "idle") {
    return <LiveFallback hasFailed={phase === "loadFailed"} onRetry={loadInterruptedRecording} />;
  }
  if (hasBarometer === undefined) return <LiveFallback hasFailed={isError} onRetry={refetch} />;
  if (!hasBarometer) return <SensorUnavailable />;
  if (referenceClimbId === undefined) {
    return <SetupForm reference={null} onStart={clearReference} />;
  }
  return (
    <ReferenceSetup key={referenceClimbId} climbId={referenceClimbId} onStart={clearReference} />
  );
}
