import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SwitchRow } from "@/components/common/ChoiceRows";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";

import { useRoutePresets } from "../hooks/useRoutePresets";
import { useSettings, useSettingsSave, useSettingsUpdate } from "../hooks/useSettings";
import { STYLE_PRESET_LABELS } from "../labels";
import { getNumberRules } from "../numberRules";
import { NumberSettingRow } from "./NumberSettingRow";

export function TrackingSettingsGroup(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const saveSettings = useSettingsSave();
  const { data: routePresets } = useRoutePresets();
  const rules = getNumberRules(settings.units);
  return (
    <RowGroup title="Tracking">
      <NumberSettingRow
        label="Rope warning margin"
        icon="bell"
        fieldLabel="Margin"
        description="How far before half rope, or the end of the rope, the warning sounds. Allow more on hot days and wandering routes."
        rule={rules.ropeWarnMarginM}
        value={settings.ropeWarnMarginM}
        onSave={(ropeWarnMarginM) => saveSettings({ ropeWarnMarginM })}
      />
      <ButtonRow
        label="Climbing style"
        icon="zap"
        value={STYLE_PRESET_LABELS[settings.stylePreset]}
        onPress={() => navigation.navigate("ClimbingStyle")}
      />
      <ButtonRow
        label="Route presets"
        icon="bookmark"
        value={routePresets?.length.toString()}
        onPress={() => navigation.navigate("RoutePresets")}
      />
      <NumberSettingRow
        label="Body weight"
        icon="user"
        fieldLabel="Weight"
        description="Used to estimate calories. Finished climbs keep the weight they were recorded with."
        rule={rules.bodyKg}
        value={settings.bodyKg}
        onSave={(bodyKg) => saveSettings({ bodyKg })}
      />
      <SwitchRow
        label="Keep screen on"
        icon="sun"
        description="While recording"
        isChecked={settings.keepAwakeEnabled}
        onChange={(keepAwakeEnabled) => updateSettings({ keepAwakeEnabled })}
      />
    </RowGroup>
  );
}
