import * as Checkbox from "@rn-primitives/checkbox";
import * as Switch from "@rn-primitives/switch";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { mergeClassNames } from "@/lib/classNames";

import { Row, type RowProps } from "./Row";

interface ToggleRowProps extends Omit<RowProps, "trailing"> {
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, disabled, onChange, ...props }: ToggleRowProps): ReactNode {
  const track = (
    <View
      className={mergeClassNames(
        "w-12 rounded-full p-[3px]",
        isChecked ? "items-end bg-accent" : "items-start bg-selected",
        disabled && "opacity-40",
      )}
    >
      <View className="size-6 rounded-full bg-foreground" />
    </View>
  );
  return (
    <Switch.Root
      aria-label={props.label}
      accessibilityHint={props.description}
      checked={isChecked}
      disabled={disabled}
      onCheckedChange={onChange}
      className="active:opacity-60"
    >
      <Row color={disabled ? "muted" : undefined} {...props} trailing={track} />
    </Switch.Root>
  );
}

export function CheckboxRow({
  isChecked,
  disabled,
  onChange,
  ...props
}: ToggleRowProps): ReactNode {
  const box = (
    <View
      className={mergeClassNames(
        "size-6 items-center justify-center rounded-md border-2",
        isChecked ? "border-accent bg-accent" : "border-rest bg-transparent",
      )}
    >
      {isChecked && <Icon name="check" size={16} color="inverse" />}
    </View>
  );
  return (
    <Checkbox.Root
      aria-label={props.label}
      accessibilityHint={props.description}
      checked={isChecked}
      disabled={disabled}
      onCheckedChange={onChange}
      className={mergeClassNames("active:opacity-60", disabled && "opacity-60")}
    >
      <Row {...props} trailing={box} />
    </Checkbox.Root>
  );
}

interface RadioRowProps extends Omit<RowProps, "trailing"> {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ isChecked, onPress, ...props }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={props.label}
      accessibilityHint={props.description}
      aria-checked={isChecked}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Row
        {...props}
        trailing={<View className="w-5">{isChecked && <Icon name="check" color="accent" />}</View>}
      />
    </Pressable>
  );
}
