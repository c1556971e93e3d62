import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import Trophy from "lucide-react-native/icons/trophy";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { cn } from "@/lib/cn";
import { errorMessage } from "@/lib/error-message";
import { Button } from "./button";
import { Icon } from "./icon";
import { CompactText, Text } from "./text";

const LOOKS = {
  success: { as: CircleCheck, tone: "success" },
  info: { as: Info, tone: "info" },
  error: { as: CircleAlert, tone: "danger" },
  record: { as: Trophy, tone: "accent" },
} as const;

interface ToastOptions {
  detail?: string;
  action?: { label: string; onPress: () => void };
}

interface Message extends ToastOptions {
  kind: keyof typeof LOOKS;
  title: string;
}

let showing: Message | undefined;

function show(message: Message): void {
  showing = message;
  AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.detail ?? ""}`);
  Toast.show({
    type: "message",
    props: message,
    visibilityTime: message.kind === "success" && !message.action ? 3000 : 5000,
    onHide() {
      if (showing === message) showing = undefined;
    },
  });
}

export const toast = {
  success: (title: string, options?: ToastOptions) => show({ kind: "success", title, ...options }),
  info: (title: string, options?: ToastOptions) => show({ kind: "info", title, ...options }),
  record: (title: string, options?: ToastOptions) => show({ kind: "record", title, ...options }),
  /** Takes a sentence, or whatever was thrown. */
  error: (error: unknown) =>
    show({ kind: "error", title: typeof error === "string" ? error : errorMessage(error) }),
};

function ToastCard({ kind, title, detail, action }: Message) {
  return (
    <View className="w-full max-w-page px-3" style={!action && styles.letsTapsThrough}>
      <View
        role="alert"
        className={cn(
          "min-h-14 flex-row items-center gap-3 rounded-2xl border bg-inset px-4 py-1.5",
          kind === "record" ? "border-accent" : "border-ink/20",
        )}
      >
        <Icon {...LOOKS[kind]} />
        <View className="flex-1 gap-0.5 py-1.5">
          <CompactText>
            <Text variant="label">{title}</Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </CompactText>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="sm"
            className="-mr-3"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ letsTapsThrough: { pointerEvents: "none" } });

const config: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<Message>) =>
    isVisible && <ToastCard {...props} />,
};

/** Where toasts appear. A sheet has its own, which hands its toast on when the sheet closes. */
export function Toasts() {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const shownElsewhere = showing;
    return () => {
      if (showing && showing !== shownElsewhere) show(showing);
    };
  }, []);
  return <Toast type="message" config={config} topOffset={insets.top + 8} />;
}
