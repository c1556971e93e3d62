import { fork } from "node:child_process";
import { once } from "node:events";
import { configure, screen, userEvent, waitFor } from "@testing-library/react-native";
import { NativeModulesProxy as native } from "expo-modules-core";
import { launchApp } from "./launch";

configure({ asyncUtilTimeout: 20_000 });

const backend = fork("e2e/phone/backend.ts", { execArgv: ["--import", "tsx"] });
const ready = once(backend, "message");
afterAll(async () => {
  backend.disconnect();
  await once(backend, "exit");
});

async function askBackend(question) {
  backend.send(question);
  const [{ answer }] = await once(backend, "message");
  return answer;
}

const press = async (name, role = "button") => userEvent.press(await screen.findByRole(role, { name, disabled: false }));

test("the production entry goes from sign-in to a logged set and its scheduled alert", async () => {
  const [{ url, email, sessionId }] = await ready;
  launchApp(url);
  // The server's answers arrive when they do, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await userEvent.paste(await screen.findByLabelText("E-mail address"), email);
  console.log(JSON.stringify([screen.getByRole("button", {name:"Send me a code"}).props.style, screen.getByText("Send me a code").props.style, screen.getByLabelText("E-mail address").props.style]));
  await press("Send me a code");
  await userEvent.paste(await screen.findByLabelText("Code"), await askBackend("code"));

  await press("Join session");
  await press("Done");

  await waitFor(async () => expect(await askBackend("sets")).toHaveLength(1));
  const [set] = await askBackend("sets");
  expect(set).toMatchObject({ actualKg: 75, reps: 5 });

  const [, content, trigger] = native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls.findLast(([, , trigger]) => trigger?.channelId === "rest");
  expect(content).toMatchObject({ interruptionLevel: "timeSensitive", data: { path: `/session/${sessionId}` } });
  expect(Math.abs(trigger.timestamp - set.doneAt - 90_000)).toBeLessThan(2000);
});
