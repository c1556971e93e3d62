import { isRefusal } from "@samebar/core/contract/refusal";
import { onlineManager } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { errorMessage } from "@/lib/error-message";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface RetryProps {
  onRetry?: () => unknown;
  className?: string;
}

const retryButton = (onRetry: RetryProps["onRetry"]) =>
  onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />;

export function OfflineState({
  message = "This needs a connection. It will load once you are back online.",
  onRetry,
  className,
}: RetryProps & { message?: string }) {
  return (
    <EmptyState
      icon={WifiOff}
      tone="muted"
      title={onlineManager.isOnline() ? "Can't reach Samebar" : "You're offline"}
      message={message}
      action={retryButton(onRetry)}
      className={className}
    />
  );
}

/** Why something could not be loaded, with a way to try again where that could help. */
export function ErrorState({ error, onRetry, className }: RetryProps & { error: unknown }) {
  if (isRefusal(error, "offline")) {
    return <OfflineState message={error.message} onRetry={onRetry} className={className} />;
  }
  const isFinal = isRefusal(
    error,
    "invalid",
    "not_found",
    "forbidden",
    "expired",
    "upgrade_needed",
  );
  return (
    <EmptyState
      icon={CircleAlert}
      tone="muted"
      title={isFinal ? "Not available" : "Couldn't load this"}
      message={errorMessage(error)}
      action={!isFinal && retryButton(onRetry)}
      className={className}
    />
  );
}
