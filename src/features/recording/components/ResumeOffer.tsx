import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { Notice } from "@/components/common/Notice";
import { TabHeader } from "@/components/common/TabHeader";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { roundToDecimals } from "@/features/tracking/rounding";
import { DATE_PATTERNS } from "@/lib/formatDate";
import { useServices } from "@/services/ServicesContext";

import { useRecordingController, useRecordingState } from "../hooks/useRecording";
import { useRecordingStop } from "../hooks/useRecordingStop";
import { calculateResumeTime, formatRecordingDate, MAX_RECORDING_MS } from "../recordingTime";
import type { InterruptedRecording } from "../types";
import { HeightFigure } from "./figures/HeightFigure";
import { LiveLayout } from "./LiveLayout";

function ReplayProgress(): ReactNode {
  const fraction = useRecordingState((state) =>
    state.phase === "interrupted" ? roundToDecimals(state.replayProgress ?? 0, 2) : 1,
  );
  return <ProgressBar label="Reading the recording" fraction={fraction} />;
}

export function ResumeOffer({ recording }: { recording: InterruptedRecording }): ReactNode {
  const { clock } = useServices();
  const { units } = useSettings();
  const controller = useRecordingController();
  const stopMutation = useRecordingStop();
  const resumeMutation = useMutation({
    mutationFn: controller.resumeInterruptedRecording,
    meta: { showsOwnError: true },
  });
  const { climb } = recording.header;
  const { t = 0, heightM = 0 } = recording.lastSample ?? {};
  const canResume = calculateResumeTime(recording, clock.getEpochMs()) < MAX_RECORDING_MS;
  const formatTime = (momentT: number): string =>
    formatRecordingDate(climb, momentT, DATE_PATTERNS.time);
  const isBusy = stopMutation.isPending || resumeMutation.isPending;

  const controls = (
    <>
      {isBusy && <ReplayProgress />}
      <Button
        label="Finish and keep"
        icon="check"
        variant={canResume ? "secondary" : "primary"}
        disabled={isBusy}
        onPress={() => stopMutation.mutate()}
      />
      {/* In the bottom row, a second tap on Resume cannot land on Mark pitch. */}
      {canResume && (
        <Button
          label="Resume"
          icon="play"
          disabled={isBusy}
          onPress={() => resumeMutation.mutate()}
        />
      )}
    </>
  );
  return (
    <LiveLayout
      header={
        <TabHeader
          overline={formatRecordingDate(climb, 0, DATE_PATTERNS.longDay)}
          title="Unfinished climb"
        />
      }
      controls={controls}
    >
      {(stopMutation.isError || resumeMutation.isError) && !isBusy && (
        <Notice
          severity="error"
          title="That didn't work"
          message="Nothing was lost. Check that your phone has free storage, then try again."
        />
      )}
      <Notice
        title="Halfrope closed while recording"
        message={
          canResume
            ? "Resume with the same pitch count and rope gauge, or finish and keep what was saved."
            : "It started more than 72 hours ago, so it can't be resumed. Finish it to keep what was saved."
        }
      />
      <Panel className="gap-3">
        <Text variant="heading">{climb.name}</Text>
        <HeightFigure heightM={heightM} units={units} />
        <View className="flex-row border-t border-border pt-3">
          <Figure label="Started" value={formatTime(0)} className="flex-1" />
          <Figure label="Last saved" value={formatTime(t)} className="flex-1" />
        </View>
      </Panel>
    </LiveLayout>
  );
}
