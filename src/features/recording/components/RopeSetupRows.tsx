import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NumberSheet } from "@/components/common/NumberSheet";
import { OptionSheet } from "@/components/common/OptionSheet";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Button } from "@/components/ui/Button";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { getNumberRules } from "@/features/settings/numberRules";
import { useSlopeMeasurement } from "@/features/slope/hooks/useSlopeMeasurement";
import { RAPPEL_RIGGINGS, type RappelRigging } from "@/features/tracking/types";
import { RAPPEL_RIGGING_LABELS } from "@/lib/labels";
import { formatQuantity } from "@/lib/numberInput";

import type { AdjustableSetup } from "../types";

const RIGGING_DESCRIPTIONS: Record<RappelRigging, string> = {
  doubled: "One rope through the anchor. Warns before half its length.",
  fullLength: "Two ropes or a fixed strand. Warns before the full length.",
};

const RIGGING_OPTIONS = RAPPEL_RIGGINGS.map((value) => ({
  value,
  label: RAPPEL_RIGGING_LABELS[value],
  description: RIGGING_DESCRIPTIONS[value],
}));

interface RopeSetupRowsProps {
  title?: string;
  setup: AdjustableSetup;
  onChange: (changes: Partial<AdjustableSetup>) => void;
  /** Further rows of the same group. */
  children?: ReactNode;
}

/** Rope length, rigging and slope, before and during a recording. */
export function RopeSetupRows({ title, setup, onChange, children }: RopeSetupRowsProps): ReactNode {
  const rules = getNumberRules(useSettings().units);
  const { fontScale } = useWindowDimensions();
  const [editedField, setEditedField] = useState<keyof AdjustableSetup | null>(null);
  const measureSlope = useSlopeMeasurement((slopeDeg) => onChange({ slopeDeg }));
  const closeSheet = (): void => setEditedField(null);

  return (
    <View>
      <RowGroup title={title}>
        <ButtonRow
          icon="link"
          label="Rope length"
          value={formatQuantity(setup.ropeLengthM, rules.ropeLengthM)}
          onPress={() => setEditedField("ropeLengthM")}
        />
        <ButtonRow
          icon="chevrons-down"
          label="Rappel on"
          value={RAPPEL_RIGGING_LABELS[setup.rappelRigging]}
          onPress={() => setEditedField("rappelRigging")}
        />
        <View className="flex-row items-center gap-3 py-1">
          <View className="flex-1">
            <ButtonRow
              icon="trending-up"
              label="Slope"
              value={formatQuantity(setup.slopeDeg, rules.slopeDeg)}
              trailing={null}
              onPress={() => setEditedField("slopeDeg")}
            />
          </View>
          <Button
            label="Measure"
            icon={fontScale > 1 ? undefined : "smartphone"}
            variant="outline"
            size="pill"
            color="accent"
            className="gap-1 px-3"
            onPress={measureSlope}
          />
        </View>
        {children}
      </RowGroup>
      {editedField === "ropeLengthM" && (
        <NumberSheet
          title="Rope length"
          description="The length of one rope as it is today, after any trimming."
          label="Length"
          rule={rules.ropeLengthM}
          value={setup.ropeLengthM}
          onSubmit={(ropeLengthM) => onChange({ ropeLengthM })}
          onClose={closeSheet}
        />
      )}
      {editedField === "rappelRigging" && (
        <OptionSheet
          title="Rappel on"
          options={RIGGING_OPTIONS}
          value={setup.rappelRigging}
          onSelect={(rappelRigging) => onChange({ rappelRigging })}
          onClose={closeSheet}
        />
      )}
      {editedField === "slopeDeg" && (
        <NumberSheet
          title="Slope"
          description="The route's average angle, where 90° is vertical. It turns height into distance along the rope."
          label="Angle"
          rule={rules.slopeDeg}
          value={setup.slopeDeg}
          onSubmit={(slopeDeg) => onChange({ slopeDeg })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
