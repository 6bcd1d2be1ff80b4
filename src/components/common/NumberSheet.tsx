import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { createNumberSchema, formatNumberInput, type NumberRule } from "@/lib/numberInput";

import { FormNumberField } from "./FormFields";
import { FormSheet } from "./FormSheet";

interface NumberSheetProps {
  title: string;
  description?: string;
  /** The field's label. */
  label: string;
  rule: NumberRule;
  /** The stored metric value. */
  value: number | null;
  submitLabel?: string;
  /** A rejection keeps the sheet open with its text. The caller reports the error. */
  onSubmit: (metricValue: number) => unknown;
  onClose: () => void;
  /** Shown below the field, for example shortcuts to common values. */
  children?: ReactNode;
}

/** Edits one number. A successful submission closes the sheet. */
export function NumberSheet({
  label,
  rule,
  value,
  submitLabel = "Done",
  onSubmit,
  children,
  ...sheetProps
}: NumberSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: createNumberSchema(rule, value) })),
    defaultValues: { value: formatNumberInput(value, rule) },
  });
  const submitForm = handleSubmit(async (output) => {
    const [result] = await Promise.allSettled([onSubmit(output.value)]);
    if (result.status === "fulfilled") sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      footer={<Button label={submitLabel} onPress={() => void submitForm()} />}
    >
      <FormNumberField
        control={control}
        name="value"
        label={label}
        rule={rule}
        autoFocus={children === undefined}
        onSubmitEditing={() => void submitForm()}
      />
      {children}
    </FormSheet>
  );
}
