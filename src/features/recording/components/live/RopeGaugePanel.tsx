import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { getUsableRopeLength, isMultiPitchRoute } from "@/features/tracking/rope/usableRopeLength";
import { getWarningZones } from "@/features/tracking/rope/warningZones";
import { roundToDecimals } from "@/features/tracking/rounding";
import type { RunKind } from "@/features/tracking/trackerTypes";
import { formatLength, formatLengthValue } from "@/lib/formatNumber";

import { RopeBar } from "./RopeBar";
import { useRecordingCommands, useSnapshot } from "../../hooks/useRecording";
import type { RecordingSnapshot } from "../../types";

/** At a rappel anchor the gauge keeps the rappel's scale, which can be half that of a pitch. */
function getScaleKind({ climb, figures, rope }: RecordingSnapshot): RunKind {
  const expectedKind = isMultiPitchRoute(climb.routeType) ? figures.latestRunKind : null;
  return rope.kind ?? expectedKind ?? "pitch";
}

export function RopeGaugePanel(): ReactNode {
  const { units, ropeWarnMarginM } = useSettings();
  const { setWarningsMuted } = useRecordingCommands();
  const { climb, kind, scaleKind, ropeOutM, isMuted, isOff, referenceM } = useSnapshot(
    (snapshot) => {
      const { climb, figures, rope } = snapshot;
      return {
        climb,
        kind: rope.kind,
        scaleKind: getScaleKind(snapshot),
        ropeOutM: rope.isOff ? 0 : roundToDecimals(rope.ropeOutM, 1),
        isMuted: rope.isMuted,
        isOff: rope.isOff,
        referenceM: figures.referencePitchDistanceM,
      };
    },
  );
  const usableLengthM = getUsableRopeLength(scaleKind, climb);
  const warningZones = getWarningZones(scaleKind, { ...climb, ropeWarnMarginM });
  const ropeOut = isOff ? "Off" : formatLengthValue(ropeOutM, units, 1);
  const usableLength = formatLength(usableLengthM, units);

  return (
    <Panel className="gap-1.5 py-2.5">
      <View
        accessible
        role="group"
        aria-label={isOff ? "Rope gauge: off" : `Rope out: ${ropeOut} of ${usableLength}`}
        className="flex-row items-baseline gap-1"
      >
        <Text variant="label" className="flex-1">
          Rope out
        </Text>
        <Text variant="figure">{ropeOut}</Text>
        {!isOff && (
          <Text variant="detail" color="muted">
            / {usableLength}
          </Text>
        )}
      </View>
      <RopeBar
        ropeOutM={ropeOutM}
        usableLengthM={usableLengthM}
        warningZones={warningZones}
        color={kind === "rappel" ? "rappel" : "climb"}
      />
      <View aria-hidden className="flex-row">
        <Text variant="detail" className="flex-1">
          0
        </Text>
        {warningZones.length > 1 && <Text variant="detail">Half</Text>}
        <Text variant="detail" className="flex-1 text-right">
          {formatLengthValue(usableLengthM, units)}
        </Text>
      </View>
      {isOff && (
        <Text variant="caption" color="secondary">
          You have gone further than the rope is long. Rest for a minute or mark a pitch to restart
          the gauge. If you are walking off, pause to keep it quiet.
        </Text>
      )}
      {referenceM !== null && (
        <Text variant="captionStrong">
          {`${kind === "pitch" ? "This" : "The next"} pitch was ${formatLength(referenceM, units)} last time`}
        </Text>
      )}
      {isMuted && (
        <View className="flex-row items-center gap-3">
          <Text variant="captionStrong" color="warning" className="flex-1">
            {`Warnings muted until ${kind ? `this ${kind}` : "the next pitch or rappel"} ends`}
          </Text>
          <Button
            label="Unmute"
            icon="bell"
            variant="secondary"
            size="pill"
            onPress={() => setWarningsMuted(false)}
          />
        </View>
      )}
    </Panel>
  );
}
