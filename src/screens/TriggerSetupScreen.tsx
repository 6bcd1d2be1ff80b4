import { useEffect, useState, type ReactNode } from "react";

import { SwitchRow } from "@/components/common/ChoiceRows";
import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { useRecordingState } from "@/features/recording/hooks/useRecording";
import { ButtonTestSheet } from "@/features/settings/components/ButtonTestSheet";
import { VolumeKeyGroup } from "@/features/settings/components/VolumeKeyGroup";
import { useSettings, useSettingsUpdate } from "@/features/settings/hooks/useSettings";
import { useLastButtonPress } from "@/features/triggers/hooks/useLastButtonPress";
import { useAnnouncer } from "@/features/voice/AnnouncerProvider";
import { useServices } from "@/services/ServicesContext";

function ButtonTest({ onClose }: { onClose: () => void }): ReactNode {
  const lastPress = useLastButtonPress();
  const announcer = useAnnouncer();
  // The system sends headset buttons to the app that last played a sound.
  useEffect(() => announcer.announceNotice("Press your button."), [announcer]);
  return <ButtonTestSheet lastPress={lastPress} onClose={onClose} />;
}

export function TriggerSetupScreen(): ReactNode {
  const { supportsVolumeKeys } = useServices().triggerSource;
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  // During a recording, a test press would mark a real pitch.
  const isRecording = useRecordingState((state) => state.phase === "active");
  const [isTesting, setIsTesting] = useState(false);
  return (
    <Screen
      header={<StackHeader title="Buttons" />}
      footer={
        <Button
          label={isRecording ? "Test after this climb" : "Test your button"}
          disabled={isRecording || !settings.triggersEnabled}
          onPress={() => setIsTesting(true)}
        />
      }
    >
      <RowGroup>
        <SwitchRow
          label="Use buttons while recording"
          description="Your phone can stay locked in a pocket"
          isChecked={settings.triggersEnabled}
          onChange={(triggersEnabled) => updateSettings({ triggersEnabled })}
        />
        <Row icon="volume-2" label="Speak status" value="1 press" />
        <Row icon="anchor" label="Mark pitch" value="2 presses" />
      </RowGroup>
      <RowGroup
        title="Headset or Bluetooth button"
        caption={
          supportsVolumeKeys
            ? "While music plays, your phone may send the button to the music app instead."
            : "Other audio pauses while you record with this on. An iPhone doesn't let apps use its volume buttons."
        }
      >
        <Row
          icon="bluetooth"
          label="Play or pause button"
          description="Works once it is connected to your phone"
        />
      </RowGroup>
      {supportsVolumeKeys && <VolumeKeyGroup />}
      {isTesting && <ButtonTest onClose={() => setIsTesting(false)} />}
    </Screen>
  );
}
