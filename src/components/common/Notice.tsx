import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/classNames";

const SEVERITY_STYLES = {
  info: { icon: "info", color: "secondary", className: "" },
  warning: {
    icon: "alert-triangle",
    color: "warning",
    className: "border-warning/30 bg-warning/10",
  },
  error: {
    icon: "alert-circle",
    color: "destructive",
    className: "border-destructive/30 bg-destructive/10",
  },
} as const;

interface NoticeProps {
  title: string;
  message?: string;
  severity?: keyof typeof SEVERITY_STYLES;
  icon?: IconName;
  /** An action, shown below the message. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  severity = "info",
  icon,
  children,
}: NoticeProps): ReactNode {
  const style = SEVERITY_STYLES[severity];
  return (
    <Panel
      role={severity === "info" ? undefined : "alert"}
      className={mergeClassNames("gap-3 py-3", style.className)}
    >
      <View className="flex-row gap-3">
        <Icon name={icon ?? style.icon} color={style.color} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Panel>
  );
}
