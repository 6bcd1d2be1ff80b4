import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import { use, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { create } from "zustand";

const useOpenOverlayCount = create(() => 0);

/** Shows the open sheets and dialogs over `children`, which screen readers then skip. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const isCovered = useOpenOverlayCount((count) => count > 0);
  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      >
        {children}
      </View>
      {/* Always mounted, because it ignores a keyboard that opened before it did. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.layer}>
          <PortalHost />
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

/**
 * Wraps a sheet or a dialog, and renders it only while its screen, if it has one, is focused. A
 * link or a file can open a screen at any time, and an overlay of the previous one would cover it.
 */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const content = <OpenOverlay>{children}</OpenOverlay>;
  return use(NavigationContext) ? <FocusedContent>{content}</FocusedContent> : content;
}

function FocusedContent({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}

function OpenOverlay({ children }: PropsWithChildren): ReactNode {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    useOpenOverlayCount.setState((count) => count + 1);
    return () => useOpenOverlayCount.setState((count) => count - 1);
  }, []);
  return children;
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: "box-none" } });
