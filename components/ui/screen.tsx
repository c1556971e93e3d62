import type { Href } from "expo-router";
import { createContext, use, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { goBack } from "@/lib/go-back";
import { BackButton } from "./back-button";
import { DotGrid } from "./dot-grid";
import { PageScroll } from "./page-scroll";
import { ScreenHeader } from "./screen-header";
import { Text } from "./text";
import { UnsavedFields, useUnsavedFields } from "./unsaved-text";

/** A tab has no back button, and the tab bar keeps it clear of the home bar. */
export const InsideTabs = createContext(false);

interface ScreenProps {
  /** Left out by a screen that draws its own top. */
  title?: string;
  subtitle?: string;
  /** Where Back leads when nothing is behind this screen, or what it does instead. False hides it. */
  back?: Href | (() => void) | false;
  /** Beside the title. */
  action?: ReactNode;
  /** Pinned under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** For the content, which has the page's margins and gaps. */
  className?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back = "/",
  action,
  footer,
  scroll = true,
  onRefresh,
  className,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(InsideTabs);
  const bottomInset = isTab ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const { hasUnsavedText, countField } = useUnsavedFields();
  const onBack = isTab ? undefined : backHandler(back);
  const content = (
    <UnsavedFields value={countField}>
      {subtitle ? (
        <Text tone="muted" className="-mt-2">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </UnsavedFields>
  );

  return (
    <View role="main" className="flex-1 bg-page">
      <DotGrid />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <View
          className="w-full max-w-page flex-1 self-center"
          style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
        >
          {title !== undefined && (
            <ScreenHeader
              title={title}
              action={action}
              backButton={onBack && <BackButton onBack={onBack} hasUnsavedText={hasUnsavedText} />}
            />
          )}
          {scroll ? (
            <PageScroll
              refreshControl={refreshControl}
              contentContainerClassName={cn("grow gap-4 px-5 pb-6 pt-2", className)}
            >
              {content}
            </PageScroll>
          ) : (
            <View className={cn("flex-1 gap-4 px-5 pt-2", className)}>{content}</View>
          )}
          {footer ? (
            <View className="gap-2 border-t border-line bg-page px-5 py-3">{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function backHandler(back: NonNullable<ScreenProps["back"]>) {
  if (back === false) return undefined;
  return typeof back === "function" ? back : () => goBack(back);
}

function useRefreshControl(onRefresh: ScreenProps["onRefresh"]) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
