import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { HeightProfile } from "@/features/chart/components/HeightProfile";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { Climb } from "@/features/tracking/types";
import { DATE_PATTERNS } from "@/lib/formatDate";
import { formatDuration } from "@/lib/formatDuration";
import { formatLength } from "@/lib/formatNumber";
import { ROUTE_TYPE_LABELS } from "@/lib/labels";

import { formatStartDate } from "../../climbDates";
import { useProfile } from "../../hooks/useProfile";
import type { ClimbOverview } from "../../types";
import { ClimbBadge } from "../ClimbBadge";
import { SwipeToDelete } from "./SwipeToDelete";

const THUMBNAIL_SIZE = { width: 64, height: 44 };
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

export interface ClimbRowHandlers {
  onOpen: (climb: Climb) => void;
  onDelete: (climb: Climb) => void;
  /** Renders the status of one of the user's own climbs. */
  renderBadge: (climb: Climb) => ReactNode;
}

export const ClimbRow = memo(function ClimbRow({
  overview,
  onOpen,
  onDelete,
  renderBadge,
}: ClimbRowHandlers & { overview: ClimbOverview }): ReactNode {
  const { units } = useSettings();
  const { climb, summary } = overview;
  const profile = useProfile(overview);
  return (
    <SwipeToDelete onSwipe={() => onDelete(climb)}>
      {(isSwiping) => (
        <Pressable
          role="button"
          disabled={isSwiping}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(climb)}
          onPress={() => onOpen(climb)}
          className="flex-row items-center gap-3 bg-background px-4 py-3 active:bg-bar"
        >
          <View className="rounded-[10px] bg-panel p-1.5">
            <HeightProfile points={profile} size={THUMBNAIL_SIZE} />
          </View>
          <View className="flex-1 gap-px">
            <Text variant="bodyStrong" numberOfLines={8}>
              {climb.name}
            </Text>
            <Text variant="caption">
              {formatStartDate(overview, DATE_PATTERNS.shortDay)} ·{" "}
              {ROUTE_TYPE_LABELS[climb.routeType]}
            </Text>
            <Text variant="detail">
              {formatLength(summary.heightM, units)} · {formatDuration(summary.durationMs)}
            </Text>
          </View>
          {climb.sharedFrom ? (
            <ClimbBadge icon="users" label="Shared" color="muted" />
          ) : (
            renderBadge(climb)
          )}
        </Pressable>
      )}
    </SwipeToDelete>
  );
});
