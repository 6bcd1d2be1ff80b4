import { useState, type ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";

import { useAccessibilityService } from "../hooks/useAccessibilityService";
import { useSettingsUpdate } from "../hooks/useSettings";

const DISCLOSURE = [
  "Halfrope uses Android's accessibility service only to notice volume-up presses while you record or test your button.",
  "It can't read your screen, and it doesn't store or share key presses.",
  "On the next screen, turn on “Halfrope volume button”.",
].join("\n\n");

export function VolumeKeyGroup(): ReactNode {
  const { isEnabled, openSystemSettings } = useAccessibilityService();
  const updateSettings = useSettingsUpdate();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  function acceptDisclosure(): void {
    setIsDisclosureOpen(false);
    updateSettings({ triggersEnabled: true });
    openSystemSettings();
  }

  return (
    <>
      <RowGroup
        title="Volume-up button"
        caption="While you record, volume-up no longer raises the volume, so set it before you start. Volume-down works as usual."
      >
        <ButtonRow
          label="Accessibility service"
          icon="smartphone"
          value={isEnabled ? "On" : "Off"}
          onPress={isEnabled ? openSystemSettings : () => setIsDisclosureOpen(true)}
        />
      </RowGroup>
      {isDisclosureOpen && (
        <ConfirmationDialog
          title="Use the accessibility service?"
          message={DISCLOSURE}
          confirmLabel="Agree and continue"
          cancelLabel="No thanks"
          onConfirm={acceptDisclosure}
          onCancel={() => setIsDisclosureOpen(false)}
        />
      )}
    </>
  );
}
