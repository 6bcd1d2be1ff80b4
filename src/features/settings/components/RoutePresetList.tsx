import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { FailureState } from "@/components/common/FailureState";
import { LoadingIndicator } from "@/components/common/LoadingIndicator";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";

import { describePreset } from "../describePreset";
import { useRoutePresets } from "../hooks/useRoutePresets";
import { useSettings } from "../hooks/useSettings";
import type { RoutePreset } from "../types";

export function RoutePresetList({ onEdit }: { onEdit: (preset: RoutePreset) => void }): ReactNode {
  const { units } = useSettings();
  const presetsQuery = useRoutePresets();

  if (presetsQuery.isPending) return <LoadingIndicator label="Loading presets" />;
  if (presetsQuery.isError) {
    return (
      <FailureState
        title="Your presets didn't load"
        message="Nothing was deleted."
        onRetry={() => void presetsQuery.refetch()}
      />
    );
  }
  if (presetsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        title="No route presets"
        message="Add one for a crag or a rope that you use often."
      />
    );
  }
  return (
    <RowGroup caption="A preset fills in the route type, slope and rope length of a new climb.">
      {presetsQuery.data.map((preset) => (
        <ButtonRow
          key={preset.id}
          label={preset.name}
          description={describePreset(preset, units)}
          onPress={() => onEdit(preset)}
        />
      ))}
    </RowGroup>
  );
}
