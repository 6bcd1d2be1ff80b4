import type { ReactNode } from "react";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { TYPICAL_DRIFT_M_PER_HOUR } from "@/features/tracking/pressure";
import { formatLength } from "@/lib/formatNumber";
import type { UnitSystem } from "@/lib/units";

const EXAMPLE_TEMPERATURES: Record<UnitSystem, { hot: string; cold: string }> = {
  metric: { hot: "30\u00A0°C", cold: "0\u00A0°C" },
  imperial: { hot: "86\u00A0°F", cold: "32\u00A0°F" },
};

export function AccuracyLimitsGroup({ units }: { units: UnitSystem }): ReactNode {
  const { hot, cold } = EXAMPLE_TEMPERATURES[units];
  return (
    <RowGroup title="Accuracy limits">
      <Row
        icon="cloud"
        label="Weather"
        description={`Height comes from air pressure. Weather shifts it by up to about ${formatLength(TYPICAL_DRIFT_M_PER_HOUR, units)} an hour, and by ${formatLength(17, units)} or more in a front.`}
      />
      <Row
        icon="thermometer"
        label="Temperature"
        description={`Heights read about 5% low at ${hot}, which makes the rope warning late, and 5% high at ${cold}.`}
      />
      <Row
        icon="wind"
        label="Wind and tight pockets"
        description="Gusts and a squeezed phone make the height jump. A loose, zipped pocket works best."
      />
      <Row
        icon="eye-off"
        label="Traverses, stretch and knots"
        description="A barometer can't see them, so you may have less rope left than the gauge shows."
      />
      <Row
        icon="map-pin"
        label="GPS"
        description="It wanders near a wall, so it is never used for height."
      />
    </RowGroup>
  );
}
