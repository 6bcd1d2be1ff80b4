import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { use, type PropsWithChildren, type ReactNode } from "react";

/**
 * Renders `children` only while their screen, if they have one, is focused. A link or a file can
 * open a screen at any time, and an overlay of the previous screen would cover it.
 */
export function ScreenFocusGate({ children }: PropsWithChildren): ReactNode {
  return use(NavigationContext) ? <FocusedContent>{children}</FocusedContent> : children;
}

function FocusedContent({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}
