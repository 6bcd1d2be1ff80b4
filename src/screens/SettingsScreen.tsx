import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { SegmentedControl, type Option } from "@/components/ui/SegmentedControl";
import { useAccountCodeSummary } from "@/features/cloud/hooks/useCloud";
import { TrackingSettingsGroup } from "@/features/settings/components/TrackingSettingsGroup";
import { VoiceSettingsGroup } from "@/features/settings/components/VoiceSettingsGroup";
import { useSettings, useSettingsUpdate } from "@/features/settings/hooks/useSettings";
import type { UnitSystem } from "@/lib/units";

const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const accountCodeSummary = useAccountCodeSummary();
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <VoiceSettingsGroup />
      <TrackingSettingsGroup />
      <RowGroup title="Cloud and about">
        <ButtonRow
          label="Cloud account code"
          icon="key"
          value={accountCodeSummary}
          onPress={() => navigation.navigate("CloudAccount")}
        />
        <ButtonRow
          label="About and safety"
          icon="info"
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
    </Screen>
  );
}
