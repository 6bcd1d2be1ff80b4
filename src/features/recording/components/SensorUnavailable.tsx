import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { Button } from "@/components/ui/Button";

import { LiveLayout } from "./LiveLayout";

export function SensorUnavailable(): ReactNode {
  const navigation = useNavigation();
  return (
    <LiveLayout>
      <EmptyState
        title="Live tracking unavailable on this phone"
        message="It has no pressure sensor. You can still import, replay and edit climbs."
      >
        <Button
          label="Go to Climbs"
          variant="secondary"
          onPress={() => navigation.navigate("Tabs", { screen: "Climbs" })}
        />
      </EmptyState>
    </LiveLayout>
  );
}
