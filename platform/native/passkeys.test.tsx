import { NativeModulesProxy as native } from "expo-modules-core";
import { Platform } from "react-native";
import { passkeys } from "./passkeys";

const failWith = (code, message) =>
  native.ReactNativePasskeys.get.mockRejectedValueOnce(Object.assign(new Error(message), { code }));

test("closing the system's prompt is not a failure", async () => {
  if (Platform.OS === "ios")
    failWith("ERR_USER_CANCELLED", "User cancelled the passkey interaction");
  else failWith("Passkey Get", "UserCancelled");
  expect(await passkeys.get({ challenge: "abc" })).toBeNull();
});

test("any other failure is passed on", async () => {
  failWith("Passkey Get", "NoCredentials");
  await expect(passkeys.get({ challenge: "abc" })).rejects.toThrow("NoCredentials");
});
