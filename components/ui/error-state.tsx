import { isRefusal } from "@samebar/core/contract/refusal";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useServices } from "@/hooks/use-services";
import { errorMessage } from "@/lib/error-message";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
  className?: string;
}

const isFinal = (error: unknown) =>
  isRefusal(error, "invalid", "not_found", "forbidden", "expired", "upgrade_needed");

function headingOf(error: unknown, isOnline: boolean) {
  if (isRefusal(error, "offline"))
    return { icon: WifiOff, title: isOnline ? "Can't reach Samebar" : "You're offline" };
  return { icon: CircleAlert, title: isFinal(error) ? "Not available" : "Couldn't load this" };
}

/** Why something could not be loaded, with a way to try again where that could help. */
export function ErrorState({ error, onRetry, className }: ErrorStateProps) {
  const { connectivity } = useServices();
  const mayRetry = onRetry && !isFinal(error);
  return (
    <EmptyState
      {...headingOf(error, connectivity.isOnline())}
      tone="muted"
      message={errorMessage(error)}
      action={mayRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
      className={className}
    />
  );
}
