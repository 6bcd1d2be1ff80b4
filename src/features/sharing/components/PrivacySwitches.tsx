import type { ReactNode } from "react";

import { SwitchRow } from "@/components/common/ChoiceRows";
import { RowGroup } from "@/components/common/RowGroup";
import { useSettings, useSettingsUpdate } from "@/features/settings/hooks/useSettings";
import { getNumberRules } from "@/features/settings/numberRules";
import type { Climb } from "@/features/tracking/types";
import { formatQuantity } from "@/lib/numberInput";

interface PrivacySwitchesProps {
  climb: Climb;
  hasTrack: boolean;
}

export function PrivacySwitches({ climb, hasTrack }: PrivacySwitchesProps): ReactNode {
  const { shareIncludesTrack, shareIncludesBodyWeight, units } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { bodyKg } = climb;
  const isTrimmed = climb.trimStartT !== null || climb.trimEndT !== null;
  return (
    <RowGroup
      title="Included"
      caption={isTrimmed ? "What you trimmed off is left out." : undefined}
    >
      <SwitchRow
        icon="map-pin"
        label="GPS track"
        description={hasTrack ? "Shows where the climb is" : "This climb has no track"}
        isChecked={hasTrack && shareIncludesTrack}
        disabled={!hasTrack}
        onChange={(isChecked) => updateSettings({ shareIncludesTrack: isChecked })}
      />
      <SwitchRow
        icon="user"
        label="Body weight"
        description={
          bodyKg === null
            ? "This climb has no body weight"
            : `${formatQuantity(bodyKg, getNumberRules(units).bodyKg)}, for the calories`
        }
        isChecked={bodyKg !== null && shareIncludesBodyWeight}
        disabled={bodyKg === null}
        onChange={(isChecked) => updateSettings({ shareIncludesBodyWeight: isChecked })}
      />
    </RowGroup>
  );
}
