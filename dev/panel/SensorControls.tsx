import type { ReactNode } from "react";
import { useStore } from "zustand";

import { RowGroup } from "@/components/common/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";

import { devServices } from "../devServices";
import { scenarioPlayer, setPermissions, simulationStore } from "../simulation";
import { FlagRow } from "./FlagRow";

const PERMISSION_OPTIONS = [
  { value: "granted", label: "Granted" },
  { value: "undetermined", label: "Not asked" },
  { value: "denied", label: "Denied" },
] as const;

const TILT_OPTIONS = [5, 45, 72, 90].map((value) => ({ value, label: `${value}°` }));

export function SensorControls(): ReactNode {
  const { locationSource, tiltSource } = devServices;
  const tiltDeg = useStore(simulationStore, (state) => state.tiltDeg);
  return (
    <>
      <RowGroup title="Sensors">
        <FlagRow label="Barometer is silent" fake={scenarioPlayer} property="isSensorSilent" />
        <FlagRow label="Has an accelerometer" fake={tiltSource} property="isPresent" />
        <FlagRow label="Location is on" fake={locationSource} property="isEnabled" />
      </RowGroup>
      <Text variant="label">Permissions</Text>
      <SegmentedControl
        label="Permissions"
        options={PERMISSION_OPTIONS}
        value={locationSource.permission.status}
        onChange={setPermissions}
      />
      <Text variant="label">Tilt</Text>
      <SegmentedControl
        label="Tilt"
        options={TILT_OPTIONS}
        value={tiltDeg}
        onChange={(value) => simulationStore.setState({ tiltDeg: value })}
      />
    </>
  );
}
