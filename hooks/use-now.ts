import { MINUTE } from "@samebar/core/time/durations";
import { useEffect, useState } from "react";
import { useServices } from "./use-services";

/** The clock's time, read again every `everyMs` and whenever the app comes back to the screen. */
export function useNow(everyMs = MINUTE): number {
  const { clock, device } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const read = () => setNow(clock.now());
    const timer = setInterval(read, everyMs);
    const stopListening = device.onForeground(read);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [clock, device, everyMs]);
  return now;
}
