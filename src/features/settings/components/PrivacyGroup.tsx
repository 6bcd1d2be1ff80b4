import type { ReactNode } from "react";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";

export function PrivacyGroup(): ReactNode {
  return (
    <RowGroup title="Privacy">
      <Row
        icon="smartphone"
        label="Your climbs stay with you"
        description="Halfrope sends a climb only when you save it to the cloud, share it or export it."
      />
      <Row
        icon="map"
        label="Maps"
        description="When a map has a background, Apple or Google supplies it and sees which area you view."
      />
      <Row icon="slash" label="No ads, analytics or sign-in" />
    </RowGroup>
  );
}
