import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import type { KeyboardTypeOptions } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { NumberRule } from "@/lib/numberInput";

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A text field of a react-hook-form form, with its validation error below it. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

function getKeyboardType(rule: NumberRule): KeyboardTypeOptions {
  // The number and decimal keypads of iOS have no minus sign.
  if (rule.min < 0) return "numbers-and-punctuation";
  return rule.isInteger ? "number-pad" : "decimal-pad";
}

/** Validate its text with `createNumberSchema` and the same `rule`. */
export function FormNumberField<Input extends FieldValues, Output>({
  rule,
  ...props
}: FormTextFieldProps<Input, Output> & { rule: NumberRule }): ReactNode {
  return (
    <FormTextField
      keyboardType={getKeyboardType(rule)}
      returnKeyType="done"
      selectTextOnFocus
      inputClassName="font-mono-semibold text-figure"
      trailing={
        <Text variant="value" color="muted">
          {rule.unit.symbol}
        </Text>
      }
      {...props}
    />
  );
}
