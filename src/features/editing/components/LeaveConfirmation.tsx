import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";

/** While mounted, asks before the screen closes by its button, Android back or an iOS swipe. */
export function LeaveConfirmation(): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && (
      <UnsavedChangesDialog
        onDiscard={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}
