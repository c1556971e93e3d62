import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useDeferredValue, useState, type ReactNode } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { cn } from "@/lib/cn";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { PageScroll } from "./page-scroll";
import { SheetFrame } from "./sheet-frame";
import { Text } from "./text";
import { ThemedView } from "./themed-view";
import { Toasts } from "./toast";
import { UnsavedFields } from "./unsaved-text";

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** The pinned action. */
  footer?: ReactNode;
  /** False for a sheet that brings its own list, which makes it tall. */
  scroll?: boolean;
  /** As high as the screen allows, so that it keeps still while its content changes. */
  tall?: boolean;
  className?: string;
  children?: ReactNode;
}

/**
 * A dialog at the bottom of the screen, mounted only while open. To show one sheet over another,
 * put it among the first one's children: iOS presents one modal per parent.
 */
export function Sheet({ open, ...props }: SheetProps) {
  // Opening a render late lets a sheet that closes in the same tap leave first.
  const mayOpen = useDeferredValue(open, false);
  return open && mayOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  footer,
  scroll = true,
  tall = !scroll,
  className,
  children,
}: Omit<SheetProps, "open">) {
  // A modal would otherwise cover a screen that a link or a notification opens.
  const isScreenInFront = useIsFocused();
  const [unsavedFields] = useState(() => new Set<string>());
  const [asking, setAsking] = useState(false);
  const dismiss = () => (unsavedFields.size > 0 ? setAsking(true) : onClose());
  const pinned = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  const header = (
    <View className="flex-row items-center gap-2 pl-5 pr-2">
      <Text level={2} variant="subheading" numberOfLines={3} className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label="Close" tone="muted" onPress={dismiss} />
    </View>
  );
  const content = (
    <UnsavedFields value={unsavedFields}>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      {children}
    </UnsavedFields>
  );

  return (
    <Modal
      visible={isScreenInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView>
        <ThemedView>
          <SheetFrame header={header} tall={tall} onDismiss={dismiss}>
            {scroll ? (
              <PageScroll contentContainerClassName={cn("gap-4 px-5 pb-5 pt-1", className)}>
                {content}
              </PageScroll>
            ) : (
              <View className={cn("flex-1 gap-4 px-5 pt-1", className)}>{content}</View>
            )}
            {pinned ? <View className="gap-2 border-t border-line px-5 py-3">{pinned}</View> : null}
          </SheetFrame>
          <Toasts />
        </ThemedView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <>
      <Text role="alert" variant="label">
        Discard what you typed?
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="secondary"
          tone="danger"
          className="grow"
          onPress={onDiscard}
        />
        <Button label="Keep editing" className="grow" onPress={onKeep} />
      </View>
    </>
  );
}
