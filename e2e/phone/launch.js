import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { jest } from "@jest/globals";
import { render } from "@testing-library/react-native";
import { NativeModulesProxy as native } from "expo-modules-core";
import { createElement } from "react";
import { AppRegistry, Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import XMLHttpRequest from "xhr2";

/** Does what Metro does for a phone: finds the routes and compiles the class names. */
function standInForMetro() {
  const files = readdirSync("app", { recursive: true }).filter((file) => file.endsWith(".tsx"));
  const routes = (key) => require(`../../app/${key}`);
  routes.keys = () => files.map((file) => `./${file}`);
  jest.doMock("@/components/shell/routes", () => ({ routes }));
  jest.doMock("@/global.css", () => ({}));
  const css = execFileSync("npx", ["tailwindcss", "--input", "global.css"], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: false });
}

/** A new install on a phone that is online and allows notifications. */
function standInForNativeCode() {
  Object.assign(globalThis, { XMLHttpRequest, WebSocket: require("ws") });
  jest.doMock("expo-crypto", () => ({ randomUUID }));
  native.ExpoSecureStore.getValueWithKeyAsync.mockResolvedValue(null);
  native.ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  native.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue({ granted: true });
  native.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValue(null);
}

/** Runs the production entry and renders what it registers. */
export function launchApp(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  standInForMetro();
  standInForNativeCode();
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("@/index");
  const [, getRoot] = register.mock.lastCall;
  render(createElement(getRoot()));
  // The server answers in its own time, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}
