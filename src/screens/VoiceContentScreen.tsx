import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { VoiceItemList } from "@/features/settings/components/VoiceItemList";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useStatusPreview } from "@/features/voice/hooks/useStatusPreview";

export function VoiceContentScreen(): ReactNode {
  const { previewText, speakPreview } = useStatusPreview(useSettings());
  return (
    <Screen
      header={<StackHeader title="What to say" />}
      footer={<Button label="Hear it" icon="volume-2" onPress={speakPreview} />}
    >
      <VoiceItemList />
      <Panel className="gap-1.5">
        <Text variant="label">Example</Text>
        <Text color="foreground">{previewText}</Text>
      </Panel>
    </Screen>
  );
}
