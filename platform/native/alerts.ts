import type { Clock } from "@samebar/core/time/clock";
import { SECOND } from "@samebar/core/time/durations";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Alert, Alerts, Permission } from "../alerts";

/** Android keeps a channel's sound and importance for good, so changing them takes a new id. */
const CHANNELS: Record<Alert["channel"], Notifications.NotificationChannelInput> = {
  rest: {
    name: "Rest timer",
    description: "When it is time for your next set",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 300, 150, 300],
    showBadge: false,
  },
  records: {
    name: "Records and crews",
    description: "New personal records, invites and sessions",
    importance: Notifications.AndroidImportance.DEFAULT,
  },
};

/** A moment that has passed by the time the system sees it fails on iOS, and Android drops it. */
const TOO_SOON_TO_SCHEDULE_MS = SECOND / 2;
const ANDROID_12 = 31;

export function createAlerts(clock: Clock): Alerts {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Android shows no permission prompt until a channel exists.
  const channelsExist = Platform.OS === "android" ? createChannels() : Promise.resolve();

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelsExist;
      const ios = { allowAlert: true, allowSound: true };
      return permissionOf(await Notifications.requestPermissionsAsync({ ios }));
    },
    async schedule(alert) {
      await channelsExist;
      await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: {
          title: alert.title,
          body: alert.body,
          data: alert.path ? { path: alert.path } : {},
          sound: true,
          // Focus holds back every other kind.
          interruptionLevel: alert.channel === "rest" ? "timeSensitive" : "active",
        },
        trigger: triggerOf(alert, clock.now()),
      });
    },
    async cancel(id) {
      // Waits as `schedule` does, so that it cannot overtake it.
      await channelsExist;
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },
    onOpened(listener) {
      const open = (response: Notifications.NotificationResponse | null) => {
        const path = response?.notification.request.content.data?.path;
        if (!isOwnPath(path)) return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
    openExactTimingSettings:
      Platform.OS === "android" && Platform.Version >= ANDROID_12
        ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
        : undefined,
  };
}

const createChannels = () =>
  Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );

/** Android 13 reports "denied" before it has ever asked, so the status itself cannot be used. */
function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function triggerOf(
  { at, channel: channelId }: Alert,
  now: number,
): Notifications.NotificationTriggerInput {
  if (at === undefined || at - now < TOO_SOON_TO_SCHEDULE_MS) return { channelId };
  // iOS cuts the time down to a whole second, which would end a rest early.
  const date = Platform.OS === "ios" ? Math.ceil(at / SECOND) * SECOND : at;
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
}

/** The router would open any other address in the browser. */
const isOwnPath = (path: unknown): path is string =>
  typeof path === "string" && /^\/(?!\/)/.test(path);
