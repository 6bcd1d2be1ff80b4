import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { z } from "zod";

import { FormTextField } from "@/components/common/FormFields";
import { FormSheet } from "@/components/common/FormSheet";
import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { abbreviateAccountKey, accountKeySchema } from "../../accountKey";
import { describeCloudFailure } from "../../cloudMessages";
import { selectCloudOnlyClimbs } from "../../cloudState";
import { useClimbRestore } from "../../hooks/useClimbRestore";
import { useCloudController } from "../../hooks/useCloud";

const formSchema = z.object({ key: accountKeySchema });

function describeRejection(error: unknown): string {
  const { title, message } = describeCloudFailure(error);
  return hasCloudErrorCode(error, "unauthorized") ? title : `${title}. ${message}`;
}

export function EnterCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const controller = useCloudController();
  const restoreClimbs = useClimbRestore();
  const [previousAccount] = useState(() => controller.store.getState().account);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { key: "" },
  });

  const submitForm = handleSubmit(async ({ key }) => {
    try {
      await controller.enterAccountKey(key);
    } catch (error) {
      return setError("key", { message: describeRejection(error) });
    }
    const climbs = selectCloudOnlyClimbs(controller.store.getState());
    if (climbs.length > 0) restoreClimbs(climbs);
    else toast.success("Code accepted");
    onClose();
  });

  return (
    <FormSheet
      title="Enter an account code"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Restore my climbs"
          isBusy={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="key"
        label="Account code"
        placeholder="32 letters and digits"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        multiline
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => void submitForm()}
        inputClassName="max-h-28 min-h-[68px] font-mono-semibold"
      />
      {previousAccount && (
        <Notice
          title={`This replaces ${abbreviateAccountKey(previousAccount.key)}`}
          message="Nothing is deleted, but climbs saved with that code stop syncing. Copy it first if you still need it."
        />
      )}
    </FormSheet>
  );
}
