import type { ReactNode } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/common/ChoiceRows";

import { useRecordingCommands, useSnapshot } from "../../hooks/useRecording";
import { LiveLayout } from "../LiveLayout";
import { RopeSetupRows } from "../RopeSetupRows";
import { ForecastLine } from "./ForecastLine";
import { LiveControls } from "./LiveControls";
import { LiveHeight, LiveProfile, LiveRopeGauge, LiveRopeWarning, LiveTotals } from "./LiveFigures";
import { LiveHeader } from "./LiveHeader";
import { PitchMarkRow } from "./PitchMarkRow";
import { DriftNotice, InterruptionNotice, ProblemNotices } from "./RecordingNotices";

function LiveRopeSetup(): ReactNode {
  const { adjustSetup, setWarningsMuted } = useRecordingCommands();
  const climb = useSnapshot((snapshot) => snapshot.climb);
  const isMuted = useSnapshot(({ rope }) => rope.isMuted);
  return (
    <RopeSetupRows title="Rope and slope" setup={climb} onChange={adjustSetup}>
      <SwitchRow
        icon="bell-off"
        label="Mute rope warnings"
        description="For one pitch or rappel"
        isChecked={isMuted}
        onChange={setWarningsMuted}
      />
    </RopeSetupRows>
  );
}

/** Renders once. Each child selects its own part of the snapshot. */
export function LiveRecording(): ReactNode {
  const header = (
    <>
      <LiveHeader />
      <LiveRopeWarning />
    </>
  );
  return (
    <LiveLayout header={header} controls={<LiveControls />}>
      <InterruptionNotice />
      <View className="-mb-1 flex-row items-center gap-4">
        <LiveHeight />
        <LiveProfile />
      </View>
      <LiveRopeGauge />
      <PitchMarkRow />
      <ProblemNotices />
      <LiveTotals />
      <ForecastLine />
      <DriftNotice />
      <LiveRopeSetup />
    </LiveLayout>
  );
}
