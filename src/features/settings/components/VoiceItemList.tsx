import type { ReactNode } from "react";

import { CheckboxRow } from "@/components/common/ChoiceRows";
import { RowGroup } from "@/components/common/RowGroup";

import { useSettings, useSettingsUpdate } from "../hooks/useSettings";
import { VOICE_ITEM_LABELS } from "../labels";
import { VOICE_ITEMS, type VoiceItem } from "../types";

export function VoiceItemList(): ReactNode {
  const { voiceItems } = useSettings();
  const updateSettings = useSettingsUpdate();

  function setItemChecked(changedItem: VoiceItem, isChecked: boolean): void {
    updateSettings({
      voiceItems: VOICE_ITEMS.filter((item) =>
        item === changedItem ? isChecked : voiceItems.includes(item),
      ),
    });
  }

  return (
    <RowGroup
      title="Each status says"
      caption="Keep at least one. “What's left to go” needs a planned height or pitch count, and sunset needs your location."
    >
      {VOICE_ITEMS.map((item) => (
        <CheckboxRow
          key={item}
          label={VOICE_ITEM_LABELS[item]}
          isChecked={voiceItems.includes(item)}
          disabled={voiceItems.length === 1 && voiceItems.includes(item)}
          onChange={(isChecked) => setItemChecked(item, isChecked)}
        />
      ))}
    </RowGroup>
  );
}
