import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { z } from "zod";

import { FormTextField } from "@/components/common/FormFields";
import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { CLOUD_FAILURES } from "@/features/cloud/cloudMessages";
import { formatShareCode, parseShareCode } from "@/features/cloud/shareCode";
import { useServices } from "@/services/ServicesContext";

const formSchema = z.object({
  shareCode: z
    .string()
    .transform(parseShareCode)
    .pipe(z.string("Enter the code's 12 letters and digits, or paste its link")),
});

interface ShareCodeFormProps {
  /** The code of the link that opened the screen. It fills the field, ready for a retry. */
  linkedCode: string | null;
  disabled: boolean;
  onSubmit: (values: { shareCode: string }) => void;
}

export function ShareCodeForm({ linkedCode, disabled, onSubmit }: ShareCodeFormProps): ReactNode {
  const { clipboard, cloudClient } = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    values: { shareCode: linkedCode === null ? "" : formatShareCode(linkedCode) },
  });
  if (cloudClient === null) return <Notice icon="cloud-off" {...CLOUD_FAILURES.notConfigured} />;

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    onSubmit(values);
  });

  async function pasteCode(): Promise<void> {
    const text = await clipboard.readText();
    const code = parseShareCode(text);
    setValue("shareCode", code === null ? text : formatShareCode(code), { shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="mt-1.5">
        From a share code
      </Text>
      <FormTextField
        control={control}
        name="shareCode"
        label="Share code or link"
        placeholder="XXXX-XXXX-XXXX"
        inputClassName="font-mono-semibold text-figure"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        readOnly={disabled}
        onSubmitEditing={() => void submitForm()}
      />
      <View className="mt-1 flex-row gap-2.5">
        <Button
          label="Paste"
          icon="clipboard"
          variant="secondary"
          className="flex-1"
          disabled={disabled}
          onPress={() => void pasteCode()}
        />
        <Button
          label="Import"
          icon="download"
          className="flex-1"
          disabled={disabled}
          onPress={() => void submitForm()}
        />
      </View>
    </View>
  );
}
