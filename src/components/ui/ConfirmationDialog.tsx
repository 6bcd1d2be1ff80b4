import * as AlertDialog from "@rn-primitives/alert-dialog";
import { useId, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Further choices, shown above the buttons. */
  children?: ReactNode;
}

/** A modal question. It is open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The portal host has no keys, so an overlay would inherit the state of the one that it replaces.
  const portalKey = useId();
  return (
    <Overlay>
      <AlertDialog.Root open onOpenChange={onCancel} className="absolute">
        <AlertDialog.Portal>
          <View
            key={portalKey}
            className="absolute inset-0 bg-background/80"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <ScrollView
              contentContainerClassName="grow justify-center p-5"
              keyboardShouldPersistTaps="handled"
              bounces={false}
            >
              <AlertDialog.Content
                aria-modal
                className="w-full max-w-md gap-5 self-center rounded-3xl border border-border bg-panel p-5"
              >
                <View className="gap-2">
                  <AlertDialog.Title asChild>
                    <Text variant="heading">{title}</Text>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text>{message}</Text>
                  </AlertDialog.Description>
                </View>
                <View className="gap-2.5">
                  {children}
                  <Button
                    label={confirmLabel}
                    variant={isDestructive ? "destructive" : "primary"}
                    isBusy={isBusy}
                    onPress={onConfirm}
                  />
                  <AlertDialog.Cancel asChild>
                    <Button label={cancelLabel} variant="secondary" />
                  </AlertDialog.Cancel>
                </View>
              </AlertDialog.Content>
            </ScrollView>
          </View>
        </AlertDialog.Portal>
      </AlertDialog.Root>
    </Overlay>
  );
}
