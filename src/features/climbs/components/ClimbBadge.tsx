import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/lib/theme";

interface ClimbBadgeProps {
  icon: IconName;
  label: string;
  color: ColorName;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
}

/** A status at the end of a row of the Climbs list. */
export function ClimbBadge({ icon, label, color, isLabelHidden }: ClimbBadgeProps): ReactNode {
  return (
    <View role="img" aria-label={label} className="items-end gap-0.5">
      <Icon name={icon} size={18} color={color} />
      {!isLabelHidden && (
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      )}
    </View>
  );
}
