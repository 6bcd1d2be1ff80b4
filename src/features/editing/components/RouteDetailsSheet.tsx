import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { FormNumberField, FormTextField } from "@/components/common/FormFields";
import { FormSheet } from "@/components/common/FormSheet";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { getNumberRules } from "@/features/settings/numberRules";
import { RAPPEL_RIGGINGS } from "@/features/tracking/types";
import { RAPPEL_RIGGING_LABELS, ROUTE_TYPE_OPTIONS } from "@/lib/labels";

import { updateClimb } from "../edits/climbEdits";
import { createRouteDetailsSchema, formatRouteDetails } from "../routeDetailsForm";
import type { EditorSheetProps } from "./props";

const RIGGING_OPTIONS = RAPPEL_RIGGINGS.map((value) => ({
  value,
  label: RAPPEL_RIGGING_LABELS[value],
}));

export function RouteDetailsSheet({ editor, onClose }: EditorSheetProps): ReactNode {
  const { units } = useSettings();
  const rules = getNumberRules(units);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRouteDetailsSchema(editor.record.climb, units)),
    defaultValues: formatRouteDetails(editor.record.climb, units),
  });
  const submitForm = handleSubmit((details) => {
    onClose();
    editor.applyEdit((record) => updateClimb(record, details));
  });

  return (
    <FormSheet
      title="Name and route"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Text variant="label" className="-mb-1" aria-hidden>
        Route type
      </Text>
      <Controller
        control={control}
        name="routeType"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Route type"
            options={ROUTE_TYPE_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Text variant="label" className="-mb-1" aria-hidden>
        Rappel on
      </Text>
      <Controller
        control={control}
        name="rappelRigging"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Rappel on"
            options={RIGGING_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormNumberField
        control={control}
        name="ropeLengthM"
        label="Rope length"
        rule={rules.ropeLengthM}
      />
      <FormNumberField
        control={control}
        name="plannedPitches"
        label="Planned pitches (optional)"
        rule={rules.plannedPitches}
      />
      <FormNumberField
        control={control}
        name="plannedHeightM"
        label="Planned height (optional)"
        rule={rules.plannedHeightM}
      />
    </FormSheet>
  );
}
