import * as Dialog from "@rn-primitives/dialog";
import { useId, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { geometry, TRANSITION_DURATION_MS } from "@/lib/theme";

import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, description, onClose, children, footer }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topMargin = insets.top + geometry.gutter;
  // The portal host has no keys, so an overlay would inherit the state of the one that it replaces.
  const portalKey = useId();
  return (
    <Overlay>
      <Dialog.Root open onOpenChange={onClose} className="absolute">
        <Dialog.Portal>
          <View
            key={portalKey}
            className="absolute inset-0 justify-end bg-background/80"
            style={{ paddingTop: topMargin }}
          >
            <Dialog.Overlay
              tabIndex={-1}
              closeOnPress={false}
              onPress={onClose}
              className="absolute inset-0"
            />
            <Animated.View
              entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
              style={{ flexShrink: 1 }}
            >
              <Dialog.Content
                // By default it claims each touch, which stops the ScrollView inside it.
                onStartShouldSetResponder={undefined}
                className="shrink rounded-t-3xl border border-b-0 border-border bg-bar"
                style={{
                  maxHeight: height - topMargin,
                  paddingBottom: insets.bottom + geometry.gutter,
                }}
              >
                <View className="flex-row items-center justify-between py-2 pl-4 pr-1.5">
                  <Dialog.Title asChild>
                    <Text variant="heading" className="shrink" numberOfLines={2}>
                      {title}
                    </Text>
                  </Dialog.Title>
                  <IconButton icon="x" label="Close" color="secondary" onPress={onClose} />
                </View>
                <ScrollView
                  className="grow-0"
                  contentContainerClassName="gap-3 px-4"
                  keyboardShouldPersistTaps="handled"
                >
                  {description !== undefined && (
                    <Dialog.Description asChild>
                      <Text>{description}</Text>
                    </Dialog.Description>
                  )}
                  {children}
                </ScrollView>
                {footer !== undefined && <View className="gap-2.5 px-4 pt-4">{footer}</View>}
              </Dialog.Content>
            </Animated.View>
          </View>
        </Dialog.Portal>
      </Dialog.Root>
    </Overlay>
  );
}
