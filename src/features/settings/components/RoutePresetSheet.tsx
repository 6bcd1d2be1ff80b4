import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { FormNumberField, FormTextField } from "@/components/common/FormFields";
import { FormSheet } from "@/components/common/FormSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { MAX_NAME_LENGTH } from "@/features/tracking/limits";
import { ROUTE_TYPES } from "@/features/tracking/types";
import { ROUTE_TYPE_OPTIONS } from "@/lib/labels";
import { createNumberSchema, formatNumberInput } from "@/lib/numberInput";

import { useRoutePresetDeletion, useRoutePresetSave } from "../hooks/useRoutePresets";
import { useSettings } from "../hooks/useSettings";
import { nameSchema } from "../nameSchema";
import { getNumberRules } from "../numberRules";
import type { RoutePresetDraft } from "../types";

interface RoutePresetSheetProps {
  preset: RoutePresetDraft;
  onClose: () => void;
}

export function RoutePresetSheet({ preset, onClose }: RoutePresetSheetProps): ReactNode {
  const { id } = preset;
  const rules = getNumberRules(useSettings().units);
  const save = useRoutePresetSave();
  const deletion = useRoutePresetDeletion();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: nameSchema,
        routeType: z.enum(ROUTE_TYPES),
        slopeDeg: createNumberSchema(rules.slopeDeg, preset.slopeDeg),
        ropeLengthM: createNumberSchema(rules.ropeLengthM, preset.ropeLengthM),
      }),
    ),
    defaultValues: {
      name: preset.name,
      routeType: preset.routeType,
      slopeDeg: formatNumberInput(preset.slopeDeg, rules.slopeDeg),
      ropeLengthM: formatNumberInput(preset.ropeLengthM, rules.ropeLengthM),
    },
  });
  const submitForm = handleSubmit((values) =>
    save.mutate({ ...preset, ...values }, { onSuccess: onClose }),
  );

  const footer = (
    <View className="flex-row gap-2.5">
      {id !== undefined && (
        <Button
          label="Delete"
          variant="destructive"
          className="flex-1"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <Button
        label="Save"
        className="flex-1"
        isBusy={save.isPending}
        onPress={() => void submitForm()}
      />
    </View>
  );

  return (
    <>
      <FormSheet
        title={id === undefined ? "New preset" : "Edit preset"}
        isDirty={formState.isDirty}
        footer={footer}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="name"
          label="Preset name"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="routeType"
          render={({ field }) => (
            <SegmentedControl
              label="Route type"
              options={ROUTE_TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <View className="flex-row gap-2.5">
          <FormNumberField
            control={control}
            name="slopeDeg"
            label="Slope"
            rule={rules.slopeDeg}
            className="flex-1"
          />
          <FormNumberField
            control={control}
            name="ropeLengthM"
            label="Rope length"
            rule={rules.ropeLengthM}
            className="flex-1"
          />
        </View>
      </FormSheet>
      {isConfirmingDeletion && id !== undefined && (
        <ConfirmationDialog
          title={`Delete “${preset.name}”?`}
          message="Your recorded climbs stay as they are."
          confirmLabel="Delete preset"
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(id, { onSuccess: onClose })}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
