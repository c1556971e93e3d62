import { useIsFocused } from "expo-router";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";
import { ThemedView } from "./themed-view";
import { Toasts } from "./toast";

/** Lets a sheet tell the one beneath it that it is covered. */
const SheetBeneath = createContext<((isCovered: boolean) => void) | null>(null);

interface SheetLayerProps {
  label: string;
  /** Android's back button, or Escape. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Puts a sheet above everything else, with the gestures, colours and toasts that it needs there. */
export function SheetLayer({ label, onDismiss, children }: SheetLayerProps) {
  // A modal would otherwise cover a screen that a link or a notification opens.
  const isScreenInFront = useIsFocused();
  const coverBeneath = use(SheetBeneath);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);

  const content = (
    <GestureHandlerRootView>
      <ThemedView>
        <SheetBeneath value={setIsCovered}>{children}</SheetBeneath>
        <Toasts />
      </ThemedView>
    </GestureHandlerRootView>
  );

  // Of two modals that close together, iOS removes only the upper, and the lower blocks every touch.
  if (coverBeneath && Platform.OS === "ios")
    return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      visible={isScreenInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
