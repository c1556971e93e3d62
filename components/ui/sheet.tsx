import X from "lucide-react-native/icons/x";
import { useDeferredValue, useLayoutEffect, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { cn } from "@/lib/cn";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { PageScroll } from "./page-scroll";
import { SheetFrame } from "./sheet-frame";
import { SheetLayer } from "./sheet-layer";
import { Text } from "./text";
import { UnsavedFields, useUnsavedFields } from "./unsaved-text";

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
 * put it among the first one's children.
 */
export function Sheet({ open, ...props }: SheetProps) {
  // Opening a render late lets a sheet that closes in the same tap leave first.
  const mayOpen = useDeferredValue(open, false);
  // A sheet makes room only for a keyboard that rises after it has opened.
  useLayoutEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);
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
  const { hasUnsavedText, countField } = useUnsavedFields();
  const [asking, setAsking] = useState(false);
  const dismiss = () => (hasUnsavedText ? setAsking(true) : onClose());
  const pinned = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  const header = (
    <View className="flex-row items-start gap-2 pl-5 pr-2">
      <Text level={2} variant="subheading" numberOfLines={4} className="min-w-0 flex-1 py-[9px]">
        {title}
      </Text>
      <IconButton icon={X} label="Close" tone="muted" onPress={dismiss} />
    </View>
  );
  const content = (
    <UnsavedFields value={countField}>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      {children}
    </UnsavedFields>
  );

  return (
    <SheetLayer label={title} onDismiss={dismiss}>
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
    </SheetLayer>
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
