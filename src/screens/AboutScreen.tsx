import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Image, View } from "react-native";

import { Notice } from "@/components/common/Notice";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Text } from "@/components/ui/Text";
import { AccuracyLimitsGroup } from "@/features/settings/components/AccuracyLimitsGroup";
import { PrivacyGroup } from "@/features/settings/components/PrivacyGroup";
import { useSettings } from "@/features/settings/hooks/useSettings";

import logoImage from "../../assets/images/splash.png";

const LOGO_STYLE = { width: 80, height: 80 };

export function AboutScreen(): ReactNode {
  const { units } = useSettings();
  return (
    <Screen header={<StackHeader title="About and safety" />}>
      <View className="flex-row items-center">
        <Image source={logoImage} style={LOGO_STYLE} aria-hidden />
        <View className="flex-1">
          <Text variant="title">Halfrope</Text>
          <Text variant="detail">Version {Constants.expoConfig?.version}</Text>
        </View>
      </View>
      <Notice
        severity="warning"
        title="Do not rely on this app for safety"
        message="Every figure is an estimate, and a warning can come late or not at all. Knot your rope ends, watch the middle mark and talk to your partner."
      />
      <AccuracyLimitsGroup units={units} />
      <PrivacyGroup />
    </Screen>
  );
}
