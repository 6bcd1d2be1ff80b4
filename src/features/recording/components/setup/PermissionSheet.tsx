import type { ReactNode } from "react";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/services/ServicesContext";

import type { PermissionName } from "../../hooks/useStartPermissions";

interface PermissionSheetProps {
  names: readonly PermissionName[];
  /** Receives the permissions whose system prompts the user agreed to see. */
  onContinue: (names: readonly PermissionName[]) => void;
  onClose: () => void;
}

export function PermissionSheet({ names, onContinue, onClose }: PermissionSheetProps): ReactNode {
  const { requiresLocationUpdates } = useServices().recordingService;
  const locationPurpose = requiresLocationUpdates
    ? "Keeps the recording running with the screen off, draws your track and gives today's sunset."
    : "Draws your track and gives today's sunset.";
  const footer = (
    <>
      <Button label="Continue" onPress={() => onContinue(names)} />
      <Button label="Start without" variant="secondary" onPress={() => onContinue([])} />
    </>
  );
  return (
    <Sheet
      title="Before you start"
      description="Your phone will ask you next. Height, pitches and rope warnings work whatever you answer."
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        {names.includes("location") && (
          <Row
            icon="map-pin"
            label="Location"
            description={`${locationPurpose} Used only while you record.`}
          />
        )}
        {names.includes("notifications") && (
          <Row
            icon="bell"
            label="Notifications"
            description="Shows your state and height on the lock screen."
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
