import { useState, type ReactNode } from "react";

import { NumberSheet } from "@/components/common/NumberSheet";
import { ButtonRow } from "@/components/common/Row";
import type { IconName } from "@/components/ui/Icon";
import { formatQuantity, type NumberRule } from "@/lib/numberInput";

interface NumberSettingRowProps {
  label: string;
  icon?: IconName;
  fieldLabel: string;
  /** Shown in the sheet. */
  description: string;
  rule: NumberRule;
  value: number;
  onSave: (metricValue: number) => Promise<unknown>;
}

export function NumberSettingRow({
  label,
  icon,
  fieldLabel,
  onSave,
  ...sheetProps
}: NumberSettingRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ButtonRow
        label={label}
        icon={icon}
        value={formatQuantity(sheetProps.value, sheetProps.rule)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          {...sheetProps}
          title={label}
          label={fieldLabel}
          submitLabel="Save"
          onSubmit={onSave}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
