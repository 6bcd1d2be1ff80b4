import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View, type PressableProps } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, type ColorName } from "@/lib/theme";

interface ActionButtonProps extends Omit<PressableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

/** One button of the action row in Climb detail's footer. */
export function ActionButton({
  icon,
  label,
  color = "secondary",
  isBusy = false,
  disabled,
  ...props
}: ActionButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={Boolean(disabled) || isBusy}
      className="min-h-12 min-w-12 shrink grow items-center gap-1 pt-1 active:opacity-60"
      {...props}
    >
      <View className="size-6 items-center justify-center" aria-hidden>
        {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
      </View>
      <Text variant="captionStrong" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
