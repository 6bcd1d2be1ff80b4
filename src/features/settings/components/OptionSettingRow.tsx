import { useState, type ReactNode } from "react";

import { OptionSheet } from "@/components/common/OptionSheet";
import { ButtonRow } from "@/components/common/Row";
import type { IconName } from "@/components/ui/Icon";
import type { Option } from "@/components/ui/SegmentedControl";

interface OptionSettingRowProps<Value> {
  label: string;
  icon?: IconName;
  /** Shown in the sheet. */
  description: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSettingRow<Value extends string | number>({
  label,
  icon,
  onChange,
  ...sheetProps
}: OptionSettingRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ButtonRow
        label={label}
        icon={icon}
        value={sheetProps.options.find((option) => option.value === sheetProps.value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          {...sheetProps}
          title={label}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
