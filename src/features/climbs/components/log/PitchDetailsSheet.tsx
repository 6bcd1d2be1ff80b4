import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { FormTextField } from "@/components/common/FormFields";
import { FormSheet } from "@/components/common/FormSheet";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { setPitchAnnotation } from "@/features/tracking/figures/annotations";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";
import { PITCH_ROLES, type ClimbRecord } from "@/features/tracking/types";
import { PITCH_ROLE_LABELS } from "@/lib/labels";

import { pitchDetailsSchema } from "../../annotationSchemas";
import { useRevisionSave } from "../../hooks/useRevisionSave";
import { formatEntryTitle } from "../../logItems";

const ROLE_OPTIONS = [
  ...PITCH_ROLES.map((role) => ({ value: role, label: PITCH_ROLE_LABELS[role] })),
  { value: "unset", label: "Not set" },
] as const;

interface PitchDetailsSheetProps {
  record: ClimbRecord;
  pitch: LogEntry;
  onClose: () => void;
}

export function PitchDetailsSheet({ record, pitch, onClose }: PitchDetailsSheetProps): ReactNode {
  // A sync can replace `record`. `pitch` belongs to the initial one.
  const [initialRecord] = useState(record);
  const revisionSave = useRevisionSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pitchDetailsSchema),
    defaultValues: pitch.annotation ?? { grade: "", role: null, note: "" },
  });
  const submitForm = handleSubmit((details) => {
    if (!formState.isDirty) return onClose();
    const climb = setPitchAnnotation(initialRecord.climb, pitch, details);
    revisionSave.mutate({ ...initialRecord, climb }, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={formatEntryTitle(pitch)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save" isBusy={revisionSave.isPending} onPress={() => void submitForm()} />
      }
    >
      <FormTextField
        control={control}
        name="grade"
        label="Grade"
        placeholder="For example 5.10a or 6a"
        inputClassName="font-sans"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <SegmentedControl
            label="Led or followed"
            options={ROLE_OPTIONS}
            value={field.value ?? "unset"}
            onChange={(value) => field.onChange(value === "unset" ? null : value)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Pitch note"
        placeholder="The crux, the gear, the belay"
        multiline
        inputClassName="max-h-40"
      />
    </FormSheet>
  );
}
