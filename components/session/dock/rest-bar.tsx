import { REST_STEP_MS, restLeftMs, type Rest } from "@samebar/core/rest/rest";
import { SECOND } from "@samebar/core/time/durations";
import Timer from "lucide-react-native/icons/timer";
import { memo, useEffect, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { HeartRate } from "@/components/watch/heart-rate";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatCountdown } from "@/lib/dates";
import { useRest, useRestTimer } from "../use-rest-timer";

/** It keeps its height between rests, so nothing under it moves. */
export const RestBar = memo(function RestBar({ restSec }: { restSec: number }) {
  const rest = useRest((timer) => timer.rest);
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between border-b border-line pl-4 pr-2">
      {rest ? (
        <Countdown rest={rest} />
      ) : (
        <View className="min-h-11 shrink flex-row items-center gap-2">
          <Icon as={Timer} size={18} tone="muted" />
          <Text
            tone="muted"
            className="shrink"
          >{`${formatCountdown(restSec * SECOND)} rest between sets`}</Text>
        </View>
      )}
      <View className="flex-row items-center">
        {rest && <RestControls />}
        <HeartRate />
      </View>
    </View>
  );
});

function Countdown({ rest }: { rest: Rest }) {
  const { device } = useServices();
  const leftMs = restLeftMs(rest, useNow(SECOND / 4));
  const isOver = leftMs === 0;

  const wasOver = useRef(isOver);
  useEffect(() => {
    if (isOver && !wasOver.current) {
      device.announce("Rest over");
      device.haptic("light");
    }
    wasOver.current = isOver;
  }, [device, isOver]);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon as={Timer} size={18} tone={isOver ? "success" : "accent"} />
        <Text role="timer" variant="title" tone={isOver ? "success" : "ink"} tabular>
          {formatCountdown(leftMs)}
        </Text>
      </View>
      <View className="absolute -bottom-px left-0 right-0">
        <View
          className="h-0.5 bg-accent"
          style={{ width: `${(100 * leftMs) / (rest.endsAt - rest.startedAt)}%` }}
        />
      </View>
    </>
  );
}

const RestControls = memo(function RestControls() {
  const timer = useRestTimer();
  const look = { variant: "ghost", size: "sm", className: "px-2" } as const;
  return (
    <View className="flex-row">
      <Button
        {...look}
        label="−15 s"
        aria-label="−15 s of rest"
        onPress={() => timer.shift(-REST_STEP_MS)}
      />
      <Button
        {...look}
        label="+15 s"
        aria-label="+15 s of rest"
        onPress={() => timer.shift(REST_STEP_MS)}
      />
      <Button {...look} label="Skip" aria-label="Skip rest" tone="accent" onPress={timer.skip} />
    </View>
  );
});
