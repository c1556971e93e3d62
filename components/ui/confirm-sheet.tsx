import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";

interface ConfirmSheetProps extends Pick<SheetProps, "open" | "onClose" | "title" | "children"> {
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until its owner closes it, so that a failure can be tried again. */
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  destructive,
  loading,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheet}
      subtitle={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="ghost" onPress={sheet.onClose} />
        </>
      }
    />
  );
}
