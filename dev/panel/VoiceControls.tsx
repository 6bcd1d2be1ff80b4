import type { ReactNode } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/common/ChoiceRows";
import { RowGroup } from "@/components/common/RowGroup";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import type { TriggerEvent } from "@/services/triggers/triggerSource";

import { devServices } from "../devServices";
import { FlagRow } from "./FlagRow";

const VISIBLE_TEXT_COUNT = 5;

const { audioOutput, clock, triggerSource } = devServices;

function emitTrigger(type: TriggerEvent["type"]): void {
  triggerSource.emit({ type, timestampMs: clock.getMonotonicMs() });
}

function setMuted(isMuted: boolean): void {
  audioOutput.volume = isMuted ? 0 : 1;
}

export function VoiceControls(): ReactNode {
  const hasListener = triggerSource.getListenerCount() > 0;
  return (
    <>
      <Text variant="label">Last spoken</Text>
      <Panel>
        <Text variant="detail">
          {audioOutput.spokenTexts.slice(-VISIBLE_TEXT_COUNT).join("\n") || "Nothing yet"}
        </Text>
      </Panel>
      <Text variant="label">Volume or Bluetooth button</Text>
      <View className="flex-row gap-2.5">
        <Button
          label="Press"
          variant="secondary"
          size="medium"
          className="flex-1"
          disabled={!hasListener}
          onPress={() => emitTrigger("press")}
        />
        <Button
          label="Double press"
          variant="secondary"
          size="medium"
          className="flex-1"
          disabled={!hasListener}
          onPress={() => emitTrigger("doublePress")}
        />
      </View>
      <RowGroup>
        <SwitchRow
          label="Phone is muted"
          isChecked={audioOutput.volume === 0}
          onChange={setMuted}
        />
        <FlagRow label="Has a speech engine" fake={audioOutput} property="hasSpeechEngine" />
      </RowGroup>
    </>
  );
}
