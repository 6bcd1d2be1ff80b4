import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { NumberSheet } from "@/components/common/NumberSheet";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { getNumberRules } from "@/features/settings/numberRules";
import type { RouteSetup } from "@/features/tracking/types";
import { MISSING_VALUE } from "@/lib/formatNumber";
import { formatNumberInput, formatQuantity, type NumberRule } from "@/lib/numberInput";

interface PlanFieldProps {
  label: string;
  rule: NumberRule;
  value: number | null;
  onChange: (value: number | null) => void;
}

function PlanField({ label, rule, value, onChange }: PlanFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Planned ${label.toLowerCase()}`;

  function clearValue(): void {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={`${title}, ${value === null ? "not set" : formatQuantity(value, rule)}`}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-70"
      >
        <Panel className="flex-row items-center py-2.5">
          <Figure
            label={label}
            value={formatNumberInput(value, rule) || MISSING_VALUE}
            unit={rule.unit.symbol}
            className="flex-1"
          />
          <Icon name={value === null ? "plus" : "chevron-right"} size={18} />
        </Panel>
      </Pressable>
      {isSheetOpen && (
        <NumberSheet
          title={title}
          description="With a plan, Live estimates what is left to the top and back down."
          label={label}
          rule={rule}
          value={value}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        >
          {value === null ? undefined : (
            <Button label="Remove from plan" variant="outline" size="medium" onPress={clearValue} />
          )}
        </NumberSheet>
      )}
    </View>
  );
}

interface PlanFieldsProps {
  setup: RouteSetup;
  onChange: (changes: Partial<RouteSetup>) => void;
}

export function PlanFields({ setup, onChange }: PlanFieldsProps): ReactNode {
  const rules = getNumberRules(useSettings().units);
  return (
    <View className="mt-1.5 gap-2">
      <Text variant="label">Plan (optional)</Text>
      <View className="flex-row gap-2.5">
        <PlanField
          label="Pitches"
          rule={rules.plannedPitches}
          value={setup.plannedPitches}
          onChange={(plannedPitches) => onChange({ plannedPitches })}
        />
        <PlanField
          label="Height"
          rule={rules.plannedHeightM}
          value={setup.plannedHeightM}
          onChange={(plannedHeightM) => onChange({ plannedHeightM })}
        />
      </View>
    </View>
  );
}
