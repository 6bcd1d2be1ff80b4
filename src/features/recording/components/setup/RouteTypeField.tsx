import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import { OptionSheet } from "@/components/common/OptionSheet";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { describePreset } from "@/features/settings/describePreset";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { RoutePreset } from "@/features/settings/types";
import type { RouteSetup, RouteType } from "@/features/tracking/types";
import { ROUTE_TYPE_OPTIONS } from "@/lib/labels";

import { selectPresetValues } from "../../routeSetup";

interface RouteTypeFieldProps {
  setup: RouteSetup;
  presets: readonly RoutePreset[];
  onChange: (changes: Partial<RouteSetup>) => void;
}

export function RouteTypeField({ setup, presets, onChange }: RouteTypeFieldProps): ReactNode {
  const { units } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchingPreset = presets.find((preset) =>
    shallow(selectPresetValues(preset), selectPresetValues(setup)),
  );

  // The rope length is kept: only choosing a preset by name may change when the warning sounds.
  function selectRouteType(routeType: RouteType): void {
    if (routeType === setup.routeType) return;
    const { slopeDeg } = presets.find((preset) => preset.routeType === routeType) ?? setup;
    onChange({ routeType, slopeDeg });
  }

  function selectPreset(presetId: number): void {
    onChange(selectPresetValues(presets.find(({ id }) => id === presetId) ?? setup));
  }

  return (
    <View className="-mt-2">
      <View className="min-h-12 flex-row items-center justify-between">
        <Text variant="label">Route type</Text>
        {presets.length > 0 && (
          <Button
            label="Presets"
            icon="bookmark"
            variant="ghost"
            size="pill"
            color="accent"
            className="gap-1 pr-1"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <SegmentedControl
        label="Route type"
        options={ROUTE_TYPE_OPTIONS}
        value={setup.routeType}
        onChange={selectRouteType}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Route presets"
          description="Add and change them in Settings."
          options={presets.map((preset) => ({
            value: preset.id,
            label: preset.name,
            description: describePreset(preset, units),
          }))}
          value={matchingPreset?.id ?? null}
          onSelect={selectPreset}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
