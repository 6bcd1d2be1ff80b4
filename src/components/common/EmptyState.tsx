import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { colors, type ColorName } from "@/lib/theme";

const PROFILE_PATH = "M4 108H32L46 78H68L86 42H104L118 8H131L139 40H150L158 74H168L177 108H192";

function ProfileIllustration({ color }: { color: ColorName }): ReactNode {
  return (
    <Svg width={196} height={116}>
      <Path
        d={PROFILE_PATH}
        fill="none"
        stroke={colors.rest}
        strokeWidth={2}
        strokeDasharray="3 7"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={108} r={6} fill={colors[color]} />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration of a climb's profile. */
  icon?: IconName;
  color?: ColorName;
  /** The actions that the user can take next. */
  children?: ReactNode;
}

/** Fills a screen or a section that has no content to show. */
export function EmptyState({
  title,
  message,
  icon,
  color = "rest",
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      <View aria-hidden>
        {icon ? (
          <View className="size-16 items-center justify-center rounded-full border border-border bg-panel">
            <Icon name={icon} size={28} color={color} />
          </View>
        ) : (
          <ProfileIllustration color={color} />
        )}
      </View>
      <View className="max-w-80 gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center">{message}</Text>
      </View>
      {children !== undefined && <View className="w-60 max-w-full gap-2.5">{children}</View>}
    </View>
  );
}
