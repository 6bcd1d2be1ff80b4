import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { Notice } from "@/components/common/Notice";
import { TabHeader } from "@/components/common/TabHeader";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useRoutePresets } from "@/features/settings/hooks/useRoutePresets";
import { useSettings, useSettingsUpdate } from "@/features/settings/hooks/useSettings";
import { MAX_NAME_LENGTH } from "@/features/tracking/limits";
import type { RouteSetup } from "@/features/tracking/types";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import { useServices } from "@/services/ServicesContext";

import { useRecordingController, useRecordingState } from "../../hooks/useRecording";
import { useSensorPreview } from "../../hooks/useSensorPreview";
import { useStartPermissions } from "../../hooks/useStartPermissions";
import { createInitialSetup, describeAnnouncements, type ReferenceRoute } from "../../routeSetup";
import { LiveLayout } from "../LiveLayout";
import { RopeSetupRows } from "../RopeSetupRows";
import { SensorSilentNotice } from "../SensorSilentNotice";
import { VolumeNotice } from "../VolumeNotice";
import { PermissionSheet } from "./PermissionSheet";
import { PlanFields } from "./PlanFields";
import { ReferencePlanPanel } from "./ReferencePlanPanel";
import { RouteTypeField } from "./RouteTypeField";
import { SensorStatusPill } from "./SensorStatusPill";

interface SetupFormProps {
  reference: ReferenceRoute | null;
  onStart: () => void;
}

export function SetupForm({ reference, onStart }: SetupFormProps): ReactNode {
  const { clock } = useServices();
  const controller = useRecordingController();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { data: presets = [] } = useRoutePresets();
  const { sensorStatus, getLatestPressures } = useSensorPreview();
  const hasReachedLimit = useRecordingState(
    (state) => state.phase === "idle" && state.hasReachedLimit,
  );
  const [edits, setEdits] = useState<Partial<RouteSetup>>({});
  const [isPlanRemoved, setIsPlanRemoved] = useState(false);
  const referencePlan = reference && !isPlanRemoved ? reference.plan : null;
  const setup = { ...(reference?.setup ?? createInitialSetup(settings, presets)), ...edits };

  const permissions = useStartPermissions(() => {
    const { rappelRigging, ...lastRouteSetup } = setup;
    controller.startRecording({
      setup,
      referencePlan,
      pressuresBeforeStartHpa: getLatestPressures(),
    });
    updateSettings({ lastRouteSetup });
    onStart();
  });

  function changeSetup(changes: Partial<RouteSetup>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function requestStart(): void {
    Keyboard.dismiss();
    void permissions.checkPermissions();
  }

  const today = formatLocalDate(clock.getEpochMs(), clock.getUtcOffsetMin(), DATE_PATTERNS.longDay);
  return (
    <LiveLayout
      header={
        <TabHeader
          overline={today}
          title="New climb"
          trailing={<SensorStatusPill status={sensorStatus} />}
        />
      }
      controls={<Button label="Start" icon="play" onPress={requestStart} />}
    >
      {hasReachedLimit && (
        <Notice
          title="Your last recording stopped after 72 hours"
          message="It is saved in Climbs."
        />
      )}
      {sensorStatus === "silent" && <SensorSilentNotice />}
      <VolumeNotice />
      <TextField
        label="Route name"
        isLabelHidden
        placeholder="Route name (optional)"
        value={setup.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(name) => changeSetup({ name })}
      />
      <RouteTypeField setup={setup} presets={presets} onChange={changeSetup} />
      <RopeSetupRows setup={setup} onChange={changeSetup} />
      {referencePlan ? (
        <ReferencePlanPanel plan={referencePlan} onRemove={() => setIsPlanRemoved(true)} />
      ) : (
        <PlanFields setup={setup} onChange={changeSetup} />
      )}
      <View className="flex-row items-center gap-3">
        <Icon name="volume-2" size={18} />
        <Text variant="caption" color="secondary" className="flex-1">
          {describeAnnouncements(setup, settings)}
        </Text>
      </View>
      {permissions.pendingNames.length > 0 && (
        <PermissionSheet
          names={permissions.pendingNames}
          onContinue={(names) => void permissions.requestPermissions(names)}
          onClose={permissions.cancelRequest}
        />
      )}
    </LiveLayout>
  );
}
