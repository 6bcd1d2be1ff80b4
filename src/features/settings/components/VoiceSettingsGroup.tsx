import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { formatCount } from "@/lib/formatNumber";
import { useServices } from "@/services/ServicesContext";

import { OptionSettingRow } from "./OptionSettingRow";
import { useSettings, useSettingsUpdate } from "../hooks/useSettings";

const VOICE_INTERVAL_OPTIONS = [
  { value: 0, label: "Off" },
  ...[1, 2, 5, 10].map((minutes) => ({ value: minutes, label: `Every ${minutes} min` })),
];

export function VoiceSettingsGroup(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { supportsVolumeKeys } = useServices().triggerSource;
  return (
    <RowGroup title="Voice and buttons">
      <OptionSettingRow
        label="Spoken status"
        icon="volume-2"
        description="How often you hear your progress. Rope warnings sound even when this is off."
        options={VOICE_INTERVAL_OPTIONS}
        value={settings.voiceIntervalMin}
        onChange={(voiceIntervalMin) => updateSettings({ voiceIntervalMin })}
      />
      <ButtonRow
        label="What to say"
        icon="message-square"
        value={formatCount(settings.voiceItems.length, "item")}
        onPress={() => navigation.navigate("VoiceContent")}
      />
      <ButtonRow
        label={supportsVolumeKeys ? "Volume and Bluetooth buttons" : "Headset button"}
        icon="bluetooth"
        value={settings.triggersEnabled ? "On" : "Off"}
        onPress={() => navigation.navigate("TriggerSetup")}
      />
    </RowGroup>
  );
}
