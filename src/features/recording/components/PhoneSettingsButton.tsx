import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";

export function PhoneSettingsButton(): ReactNode {
  return (
    <Button
      label="Open phone settings"
      variant="secondary"
      size="medium"
      onPress={() => void Linking.openSettings()}
    />
  );
}
