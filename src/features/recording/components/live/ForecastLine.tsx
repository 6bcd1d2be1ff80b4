import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatForecastTimes } from "@/features/voice/forecastTimes";
import { mergeClassNames } from "@/lib/classNames";

import { useSnapshot } from "../../hooks/useRecording";

/** The estimated finish time and today's sunset. Each is omitted while it is unknown. */
export function ForecastLine(): ReactNode {
  const { finishTime, sunsetTime, isAfterSunset } = useSnapshot(({ climb, forecast }) => ({
    ...formatForecastTimes(forecast, climb.utcOffsetMin),
    isAfterSunset: forecast.isAfterSunset,
  }));
  if (finishTime === null && sunsetTime === null) return null;
  const color = isAfterSunset ? "warning" : undefined;
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-2 rounded-panel",
        isAfterSunset ? "bg-warning/15 px-3 py-2" : "bg-transparent px-0.5",
      )}
    >
      <Icon name={sunsetTime === null ? "clock" : "sunset"} size={18} color={color} />
      {finishTime === null ? (
        <Text>Sunset {sunsetTime}</Text>
      ) : (
        <Text color={color} className="flex-1">
          Down by about{" "}
          <Text variant="bodyStrong" color={color}>
            {finishTime}
          </Text>
          {sunsetTime !== null && ` · ${isAfterSunset ? "after sunset" : "sunset"} ${sunsetTime}`}
        </Text>
      )}
    </View>
  );
}
