import { fork } from "node:child_process";
import { once } from "node:events";
import { act, configure, screen, userEvent, waitFor } from "@testing-library/react-native";
import { NativeModulesProxy as native } from "expo-modules-core";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import { launchApp } from "./launch";

configure({ asyncUtilTimeout: 30_000 });

const backend = fork("e2e/phone/backend.ts", { execArgv: ["--import", "tsx"] });
const ready = once(backend, "message");
afterAll(async () => {
  backend.disconnect();
  await once(backend, "exit");
});

async function onBackend(request) {
  backend.send(request);
  const [{ answer }] = await once(backend, "message");
  return answer;
}

const { scheduleNotificationAsync, cancelScheduledNotificationAsync } =
  native.ExpoNotificationScheduler;

const heading = (name) => screen.findByRole("heading", { name });
const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

const openLink = (url) => act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
const goBack = () =>
  Platform.OS === "android"
    ? act(() => DeviceEventEmitter.emit("hardwareBackPress"))
    : press("Back");

test("the production entry signs in, logs a set, schedules its alert and follows a link", async () => {
  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  const [{ url, email, sessionId }] = await ready;
  launchApp(url);

  await userEvent.paste(await screen.findByLabelText("E-mail address"), email);
  expect(screen.getByText("Send me a code")).toHaveStyle({
    fontFamily: "Inter_600SemiBold",
    fontSize: 17,
    color: "rgba(10, 10, 15, 1)",
  });
  await press("Send me a code");
  await userEvent.paste(await screen.findByLabelText("Code"), await onBackend("code"));

  await press("Join session");
  expect(native.ExpoSecureStore.setValueWithKeyAsync.mock.lastCall[0]).toContain('"token"');
  await press("Done");
  await waitFor(async () => expect(await onBackend("sets")).toHaveLength(1));
  const [set] = await onBackend("sets");
  expect(set).toMatchObject({ actualKg: 75, reps: 5 });

  const [, content, trigger] = scheduleNotificationAsync.mock.calls.findLast(
    ([id]) => id === "rest",
  );
  expect(content.data).toEqual({ path: `/session/${sessionId}` });
  expect(Math.abs(trigger.timestamp - set.doneAt - 90_000)).toBeLessThanOrEqual(1000);

  const [{ place, ticket }] = JSON.parse(native.WatchLink.show.mock.lastCall[0]).sets;
  expect(place).toMatch(/^Set 2 /);
  const text = JSON.stringify({ version: 1, kind: "done", id: "1", at: Date.now(), ticket });
  await act(async () => native.WatchLink.addListener.mock.lastCall[1]({ text }));
  await waitFor(async () => expect(await onBackend("sets")).toHaveLength(2));

  cancelScheduledNotificationAsync.mockClear();
  await onBackend("end");
  await waitFor(() => expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith("rest"));
  await heading("Session complete");
  await press("Done");

  await press("Settings", "tab");
  await heading("Settings");
  // This phone has its text at twice the usual size.
  expect(screen.getByText("Refer a friend")).toHaveStyle({ fontSize: 15, lineHeight: 21 });
  expect(screen.root.findAll(({ props }) => props.style?.flexBasis === 2 * 96)).not.toEqual([]);
  expect(screen.getAllByText("kg")[0].props.style.lineHeight).toBeUndefined();
  await press("History", "tab");
  await heading("History");
  await press("Records", "tab");
  await heading("Your records");

  await openLink("https://api.samebar.test/join/ABCD2345");
  await heading("This link doesn't work");
  await goBack();
  await heading("Your records");

  await onBackend("revoke");
  await screen.findByLabelText("E-mail address");
  expect(native.ExpoSecureStore.deleteValueWithKeyAsync).toHaveBeenCalled();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
