import "react-native-gesture-handler/jestSetup";
import { jest } from "@jest/globals";
import { NativeModulesProxy } from "expo-modules-core";
import appConfig from "../../app.config";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Circle: "Circle",
}));

NativeModulesProxy.ReactNativePasskeys = {
  isSupported: () => true,
  create: jest.fn(),
  get: jest.fn(),
};
NativeModulesProxy.WatchLink = {
  show: jest.fn().mockResolvedValue(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
NativeModulesProxy.HealthStore = { permission: jest.fn().mockResolvedValue("undetermined") };
// jest-expo's mocks are those of Expo Go on iOS. A store build is not Expo Go, and Android has channels.
delete NativeModulesProxy.ExpoGo;
NativeModulesProxy.ExponentConstants = { executionEnvironment: "bare", manifest: appConfig };
NativeModulesProxy.ExpoNotificationChannelManager = { setNotificationChannelAsync: jest.fn() };
NativeModulesProxy.ExpoNotificationChannelGroupManager = {};
