import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatLength, formatLengthValue } from "@/lib/formatNumber";

import { RopeBar } from "./RopeBar";
import { useRecordingCommands, useSnapshot } from "../../hooks/useRecording";

export function RopeWarningPanel({ text }: { text: string }): ReactNode {
  const { units } = useSettings();
  const { setWarningsMuted } = useRecordingCommands();
  const ropeOutM = useSnapshot(({ rope }) => rope.ropeOutM);
  const usableLengthM = useSnapshot(({ rope }) => rope.usableLengthM);
  return (
    <Panel className="mx-4 mb-3 gap-1.5 border-warning bg-warning py-2.5">
      <View className="flex-row items-center gap-2">
        <Icon name="alert-triangle" size={22} color="inverse" />
        <Text role="alert" variant="figure" color="inverse" className="flex-1 font-sans-extrabold">
          {text}
        </Text>
        <IconButton
          icon="bell-off"
          label="Mute warnings"
          color="inverse"
          className="-m-2.5"
          onPress={() => setWarningsMuted(true)}
        />
      </View>
      <RopeBar
        ropeOutM={ropeOutM}
        usableLengthM={usableLengthM}
        warningZones={[]}
        color="inverse"
      />
      <Text variant="detail" color="inverse" className="text-right">
        {formatLengthValue(ropeOutM, units, 1)} of {formatLength(usableLengthM, units)}
      </Text>
    </Panel>
  );
}
