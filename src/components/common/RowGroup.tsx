import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";

interface RowGroupProps {
  title?: string;
  /** An explanation below the rows. */
  caption?: string;
  children: ReactNode;
}

/** A panel of rows with a hairline between them. */
export function RowGroup({ title, caption, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" className="mt-1.5">
          {title}
        </Text>
      )}
      <Panel className="py-0">
        {rows.map((row, index) => (
          <View key={row.key} className={index === 0 ? undefined : "border-t border-border"}>
            {row}
          </View>
        ))}
      </Panel>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </View>
  );
}
