import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/lib/theme";

export interface RowProps {
  label: string;
  icon?: IconName;
  description?: string;
  /** Colour of the label and the icon. */
  color?: ColorName;
  value?: string;
  trailing?: ReactNode;
}

/** The layout of every row in a `RowGroup`. It isn't pressable. */
export function Row({ label, icon, description, color, value, trailing }: RowProps): ReactNode {
  return (
    <View className="min-h-[54px] flex-row items-center gap-3">
      {icon && <Icon name={icon} color={color} />}
      <View className="flex-1 py-2.5">
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {value !== undefined && (
        <Text variant="value" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
}

interface ButtonRowProps extends RowProps {
  disabled?: boolean;
  onPress: () => void;
}

/** Its accessible name is `label`, then `description` and `value` where set, joined by commas. */
export function ButtonRow({ disabled = false, onPress, ...props }: ButtonRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={[props.label, props.description, props.value].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Row
        color={disabled ? "muted" : undefined}
        trailing={!disabled && <Icon name="chevron-right" size={18} />}
        {...props}
      />
    </Pressable>
  );
}
