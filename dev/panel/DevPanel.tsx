import { useEffect, useReducer, useState, type ReactNode } from "react";
import { Pressable } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";

import { CloudControls } from "./CloudControls";
import { DataControls } from "./DataControls";
import { ScenarioControls } from "./ScenarioControls";
import { SensorControls } from "./SensorControls";
import { VoiceControls } from "./VoiceControls";

const REFRESH_INTERVAL_MS = 250;

function DevControls(): ReactNode {
  // The fakes are plain mutable objects, so the controls poll them.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <ScenarioControls />
      <DataControls />
      <VoiceControls />
      <SensorControls />
      <CloudControls />
    </>
  );
}

export function DevPanel(): ReactNode {
  const [visibility, setVisibility] = useState<"collapsed" | "open" | "hidden">("collapsed");

  if (visibility === "hidden") return null;
  if (visibility === "collapsed") {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator"
        onPress={() => setVisibility("open")}
        className="absolute right-0 top-[62%] h-12 w-7 items-center justify-center rounded-l-panel bg-success/80"
      >
        <Icon name="tool" size={16} color="inverse" />
      </Pressable>
    );
  }
  return (
    <Sheet title="Simulator" onClose={() => setVisibility("collapsed")}>
      <DevControls />
      <Button
        label="Hide until reload"
        variant="outline"
        size="medium"
        onPress={() => setVisibility("hidden")}
      />
    </Sheet>
  );
}
