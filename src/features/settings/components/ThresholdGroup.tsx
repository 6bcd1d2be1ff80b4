import type { ReactNode } from "react";

import { RowGroup } from "@/components/common/RowGroup";
import type { DetectionSettings } from "@/features/tracking/types";
import type { NumberRule } from "@/lib/numberInput";
import { SPEED_UNITS } from "@/lib/units";

import { findStylePreset, listRestOptions } from "../climbingStyle";
import { NumberSettingRow } from "./NumberSettingRow";
import { OptionSettingRow } from "./OptionSettingRow";
import { useSettings, useSettingsSave, useSettingsUpdate } from "../hooks/useSettings";
import type { Settings } from "../types";

const CLIMB_RATE_RANGE_MPS = { min: 0.01, max: 0.1 };

const REST_WINDOW_RULE: NumberRule = {
  min: 10,
  max: 60,
  unit: { symbol: "s", metricSize: 1 },
  isInteger: true,
};

const EVERY_REST_OPTION = {
  value: "everyRest",
  label: "Every rest",
  description: "Changes the pitch numbers only, never the rope gauge",
} as const;

export function ThresholdGroup(): ReactNode {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const saveSettings = useSettingsSave();

  function addStylePreset(changes: Partial<DetectionSettings>): Partial<Settings> {
    return { ...changes, stylePreset: findStylePreset({ ...settings, ...changes }) };
  }

  function updateThresholds(changes: Partial<DetectionSettings>): void {
    updateSettings(addStylePreset(changes));
  }

  return (
    <RowGroup
      title={settings.stylePreset === "custom" ? "Custom thresholds" : "Thresholds"}
      caption="Changes apply from your next recording. Mark pitch always ends a pitch or rappel."
    >
      <NumberSettingRow
        label="Slowest movement"
        fieldLabel="Vertical speed"
        description="Going up or down more slowly than this counts as resting."
        rule={{ ...CLIMB_RATE_RANGE_MPS, unit: SPEED_UNITS[settings.units] }}
        value={settings.climbRateMinMps}
        onSave={(climbRateMinMps) => saveSettings(addStylePreset({ climbRateMinMps }))}
      />
      <NumberSettingRow
        label="Time to notice a rest"
        fieldLabel="Time"
        description="Your speed is averaged over this time. Shorter reacts sooner, and longer ignores brief stops."
        rule={REST_WINDOW_RULE}
        value={settings.restWindowS}
        onSave={(restWindowS) => saveSettings(addStylePreset({ restWindowS }))}
      />
      <OptionSettingRow<number | "everyRest">
        label="Rest that ends a pitch"
        description="On multi-pitch and alpine routes, a stop this long is a belay. A shorter one, to place gear, stays in the pitch."
        options={[EVERY_REST_OPTION, ...listRestOptions("minBelayRestS", settings)]}
        value={settings.countPitchAfterEveryRest ? "everyRest" : settings.minBelayRestS}
        onChange={(value) =>
          updateThresholds(
            value === "everyRest"
              ? { countPitchAfterEveryRest: true }
              : { countPitchAfterEveryRest: false, minBelayRestS: value },
          )
        }
      />
      <OptionSettingRow
        label="Rest that ends a rappel"
        description="A stop this long is an anchor, and the rope gauge starts again. Keep it longer than you take to clear a tangle."
        options={listRestOptions("minAnchorRestS", settings)}
        value={settings.minAnchorRestS}
        onChange={(minAnchorRestS) => updateThresholds({ minAnchorRestS })}
      />
    </RowGroup>
  );
}
