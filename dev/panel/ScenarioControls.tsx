import { getDocumentAsync } from "expo-document-picker";
import type { ReactNode } from "react";
import { View } from "react-native";
import { toast } from "sonner-native";
import { useStore } from "zustand";

import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";

import { devServices } from "../devServices";
import { SCENARIO_NAMES, type ScenarioName } from "../launchOptions";
import { storeScenarioName } from "../prepareLaunch";
import { parseTraceCsv } from "../scenarios/parseTraceCsv";
import { loadScenario, scenarioPlayer, simulationStore } from "../simulation";

const SCENARIO_LABELS: Record<ScenarioName, string> = {
  multiPitch: "Multi-pitch day",
  sport: "Sport day",
  canyon: "Canyon",
  alpine: "Alpine day",
  noisy: "Noisy sensor",
  noSensor: "No sensor",
};

const SPEED_OPTIONS = [0, 1, 10, 100, 300].map((value) => ({ value, label: `${value}×` }));

// The app checks for a sensor once per launch.
function relaunchApp(): void {
  simulationStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
}

async function selectScenario(scenarioName: ScenarioName): Promise<void> {
  await storeScenarioName(scenarioName);
  loadScenario(scenarioName);
  relaunchApp();
}

async function selectTraceFile(): Promise<void> {
  const file = (await getDocumentAsync()).assets?.[0];
  if (!file) return;
  const response = await fetch(file.uri);
  scenarioPlayer.loadReadings(parseTraceCsv(await response.text()));
  devServices.pressureSource.isPresent = true;
  simulationStore.setState({ scenarioName: null });
  relaunchApp();
}

export function ScenarioControls(): ReactNode {
  const { scenarioName, speed } = useStore(simulationStore);
  const isRecording = devServices.recordingService.notification !== null;
  return (
    <>
      <Text variant="label">Scenario</Text>
      {isRecording ? (
        <Text variant="caption">Stop the recording to change the scenario.</Text>
      ) : (
        <View role="radiogroup" aria-label="Scenario" className="flex-row flex-wrap gap-x-2">
          {SCENARIO_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={SCENARIO_LABELS[name]}
              isSelected={name === scenarioName}
              onPress={() => void selectScenario(name)}
            />
          ))}
          <Chip
            role="radio"
            label="CSV trace…"
            isSelected={scenarioName === null}
            onPress={() => void selectTraceFile().catch((error) => toast.error(String(error)))}
          />
        </View>
      )}
      <Text variant="label">Speed while recording</Text>
      <SegmentedControl
        label="Speed while recording"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(value) => simulationStore.setState({ speed: value })}
      />
    </>
  );
}
