import { useState, type ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { RoutePresetList } from "@/features/settings/components/RoutePresetList";
import { RoutePresetSheet } from "@/features/settings/components/RoutePresetSheet";
import type { RoutePresetDraft } from "@/features/settings/types";

const NEW_PRESET: RoutePresetDraft = {
  name: "",
  routeType: "multi",
  slopeDeg: 75,
  ropeLengthM: 60,
};

export function RoutePresetsScreen(): ReactNode {
  const [editedPreset, setEditedPreset] = useState<RoutePresetDraft | null>(null);
  return (
    <Screen
      header={<StackHeader title="Route presets" />}
      footer={<Button label="Add preset" icon="plus" onPress={() => setEditedPreset(NEW_PRESET)} />}
    >
      <RoutePresetList onEdit={setEditedPreset} />
      {editedPreset && (
        <RoutePresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
      )}
    </Screen>
  );
}
