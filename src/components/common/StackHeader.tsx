import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";

interface StackHeaderProps {
  title?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function StackHeader({ title, isModal = false, trailing }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="min-w-12 flex-1 items-start">
        <IconButton
          icon={isModal ? "x" : "chevron-left"}
          label={isModal ? "Close" : "Back"}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="button" numberOfLines={1} className="max-w-[64%]">
          {title}
        </Text>
      )}
      <View className="min-w-12 flex-1 items-end">{trailing}</View>
    </View>
  );
}
