import type { ReactNode } from "react";

import { SwitchRow } from "@/components/common/ChoiceRows";

interface FlagRowProps<Key extends string> {
  label: string;
  fake: Record<NoInfer<Key>, boolean>;
  property: Key;
}

/** Toggles one boolean property of a fake. */
export function FlagRow<Key extends string>({
  label,
  fake,
  property,
}: FlagRowProps<Key>): ReactNode {
  return (
    <SwitchRow
      label={label}
      isChecked={fake[property]}
      onChange={(isChecked) => Object.assign(fake, { [property]: isChecked })}
    />
  );
}
