import type { ReactNode } from "react";
import { View } from "react-native";

import { RadioRow } from "@/components/common/ChoiceRows";
import { RowGroup } from "@/components/common/RowGroup";
import {
  STYLE_PRESET_NAMES,
  STYLE_PRESETS,
  type StylePresetName,
} from "@/features/tracking/stylePresets";

import { useSettings, useSettingsUpdate } from "../hooks/useSettings";
import { STYLE_PRESET_LABELS } from "../labels";

const PRESET_DESCRIPTIONS: Record<StylePresetName, string> = {
  slow: "Hard trad or aid, with long stops for gear",
  normal: "Most parties on most routes",
  fast: "Easy ground and quick changeovers",
};

export function StylePresetList(): ReactNode {
  const { stylePreset } = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <View role="radiogroup" aria-label="Climbing style">
      <RowGroup>
        {STYLE_PRESET_NAMES.map((name) => (
          <RadioRow
            key={name}
            label={STYLE_PRESET_LABELS[name]}
            description={PRESET_DESCRIPTIONS[name]}
            isChecked={name === stylePreset}
            onPress={() => updateSettings({ ...STYLE_PRESETS[name], stylePreset: name })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
