import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/common/FormFields";
import { FormSheet } from "@/components/common/FormSheet";
import { Button } from "@/components/ui/Button";
import type { ClimbRecord } from "@/features/tracking/types";

import { climbNoteSchema } from "../../annotationSchemas";
import { useRevisionSave } from "../../hooks/useRevisionSave";

interface ClimbNoteSheetProps {
  record: ClimbRecord;
  onClose: () => void;
}

export function ClimbNoteSheet({ record, onClose }: ClimbNoteSheetProps): ReactNode {
  // A sync can replace `record`. Saving onto the new one could overwrite the other phone's text.
  const [initialRecord] = useState(record);
  const revisionSave = useRevisionSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(climbNoteSchema),
    defaultValues: { note: record.climb.note },
  });
  const submitForm = handleSubmit(({ note }) => {
    if (!formState.isDirty) return onClose();
    const climb = { ...initialRecord.climb, note };
    revisionSave.mutate({ ...initialRecord, climb }, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={record.climb.name}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Save" isBusy={revisionSave.isPending} onPress={() => void submitForm()} />
      }
    >
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Partner, conditions, what to bring next time"
        multiline
        autoFocus
        inputClassName="max-h-40"
      />
    </FormSheet>
  );
}
