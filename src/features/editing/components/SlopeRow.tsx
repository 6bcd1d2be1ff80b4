import { useState, type ReactNode } from "react";

import { NumberSheet } from "@/components/common/NumberSheet";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import type { IconName } from "@/components/ui/Icon";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { getNumberRules } from "@/features/settings/numberRules";
import { useSlopeMeasurement } from "@/features/slope/hooks/useSlopeMeasurement";
import { formatQuantity } from "@/lib/numberInput";

interface SlopeRowProps {
  label: string;
  icon: IconName;
  /** Shown in the sheet. */
  description: string;
  /** Null where the segments have different slopes. */
  slopeDeg: number | null;
  gpsSlopeDeg?: number | null;
  onChange: (slopeDeg: number) => void;
  /** Set where the slope overrides the climb's. */
  onReset?: () => void;
}

/** A row that opens a sheet in which the slope is typed, measured or taken from GPS. */
export function SlopeRow({
  label,
  icon,
  description,
  slopeDeg,
  gpsSlopeDeg = null,
  onChange,
  onReset,
}: SlopeRowProps): ReactNode {
  const rule = getNumberRules(useSettings().units).slopeDeg;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const measureSlope = useSlopeMeasurement(onChange);

  function closeAndRun(action: () => void): void {
    setIsSheetOpen(false);
    action();
  }

  // An unchanged value must not become an override, which a later climb slope would not affect.
  function submitTypedSlope(typedSlopeDeg: number): void {
    if (typedSlopeDeg !== slopeDeg) onChange(typedSlopeDeg);
  }

  return (
    <>
      <ButtonRow
        label={label}
        icon={icon}
        value={slopeDeg === null ? "Mixed" : formatQuantity(slopeDeg, rule)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          title={label}
          description={description}
          label="Slope"
          rule={rule}
          value={slopeDeg}
          onSubmit={submitTypedSlope}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup>
            <ButtonRow
              icon="smartphone"
              label="Measure with the phone"
              onPress={() => closeAndRun(measureSlope)}
            />
            {gpsSlopeDeg !== null && (
              <ButtonRow
                icon="map-pin"
                label="Use the GPS estimate"
                value={formatQuantity(gpsSlopeDeg, rule)}
                onPress={() => closeAndRun(() => onChange(gpsSlopeDeg))}
              />
            )}
            {onReset && (
              <ButtonRow
                icon="triangle"
                label="Use the whole climb's slope"
                onPress={() => closeAndRun(onReset)}
              />
            )}
          </RowGroup>
        </NumberSheet>
      )}
    </>
  );
}
