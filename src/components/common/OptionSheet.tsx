import type { ReactNode } from "react";
import { View } from "react-native";

import type { Option } from "@/components/ui/SegmentedControl";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";

import { RadioRow } from "./ChoiceRows";
import { RowGroup } from "./RowGroup";

interface OptionSheetProps<Value> extends Omit<SheetProps, "children"> {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              isChecked={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
