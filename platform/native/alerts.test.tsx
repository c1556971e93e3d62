import { NativeModulesProxy as native } from "expo-modules-core";
import { Platform } from "react-native";
import { createAlerts } from "./alerts";

const NOW = 1_800_000_000_400;
const REST = {
  id: "rest",
  channel: "rest",
  title: "Rest is over",
  body: "Bench press",
  path: "/session/1",
};

const alerts = createAlerts({ now: () => NOW });
const scheduler = native.ExpoNotificationScheduler;
const lastTrigger = () => scheduler.scheduleNotificationAsync.mock.lastCall[2];

test("a rest alert is never early, sounds through Focus and lands in its channel", async () => {
  await alerts.schedule({ ...REST, at: NOW + 90_000 });
  expect(scheduler.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    "rest",
    expect.objectContaining({
      sound: true,
      interruptionLevel: "timeSensitive",
      data: { path: "/session/1" },
    }),
    {
      type: "date",
      channelId: "rest",
      timestamp: NOW + Platform.select({ ios: 90_600, android: 90_000 }),
    },
  );
});

test("Android's channels exist before permission is asked for", async () => {
  native.ExpoNotificationPermissionsModule.requestPermissionsAsync.mockResolvedValueOnce({
    granted: true,
  });
  expect(await alerts.requestPermission()).toBe("granted");
  const channels = native.ExpoNotificationChannelManager.setNotificationChannelAsync.mock.calls;
  expect(channels.map(([id]) => id)).toEqual(
    Platform.select({ ios: [], android: ["rest", "records"] }),
  );
});

test.each([undefined, NOW - 5000, NOW + 10])("an alert for %s fires at once", async (at) => {
  await alerts.schedule({ ...REST, at });
  expect(lastTrigger()).toEqual(
    Platform.select({ ios: null, android: { type: "channel", channelId: "rest" } }),
  );
});

test("a cancellation never overtakes the alert that it cancels", async () => {
  await Promise.all([alerts.schedule({ ...REST, at: NOW + 90_000 }), alerts.cancel("rest")]);
  expect(
    scheduler.cancelScheduledNotificationAsync.mock.invocationCallOrder.at(-1),
  ).toBeGreaterThan(scheduler.scheduleNotificationAsync.mock.invocationCallOrder.at(-1));
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the system's answer %j means %s", async (answer, permission) => {
  native.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await alerts.permission()).toBe(permission);
});

test.each([
  ["/session/1", [["/session/1"]]],
  ["https://example.com", []],
  ["//example.com", []],
  [undefined, []],
])("a launch from a notification for %s opens %j", (path, opened) => {
  native.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path } } } },
  });
  const listener = jest.fn();
  alerts.onOpened(listener)();
  expect(listener.mock.calls).toEqual(opened);
});
