import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { afterAll, describe, expect, test } from "vitest";
import { generateNativeProjects } from "./expo";

const { folder, remove } = await generateNativeProjects({ GOOGLE_MAPS_ANDROID_KEY: "maps-key" });
afterAll(remove);

const read = (path) => readFile(join(folder, path), "utf8");

describe("Android", async () => {
  const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(folder, "android/app/src/main/AndroidManifest.xml"),
  );
  const permissions = (node) =>
    xml.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === node)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  test("asks only for permissions that the app uses", () => {
    expect(permissions(undefined)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "health.WRITE_EXERCISE",
    ]);
    expect(permissions("remove")).toEqual([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("opens its own scheme, and the server's invite and referral links", () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(xml)["intent-filter"];
    const links = filters.flatMap(({ $: filter, data = [] }) =>
      data.map(({ $ }) =>
        [
          $["android:scheme"],
          $["android:host"],
          $["android:pathPrefix"],
          filter?.["android:autoVerify"],
        ].filter(Boolean),
      ),
    );
    expect(links).toEqual([
      ["samebar"],
      ["https", "api.samebar.test", "/join/", "true"],
      ["https", "api.samebar.test", "/refer/", "true"],
    ]);
  });

  test("has its maps key, and allows no backups, plain HTTP or mirrored layout", () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(xml).$;
    expect(application["android:allowBackup"]).toBe("false");
    expect(application["android:supportsRtl"]).toBe("false");
    expect(application["android:usesCleartextTraffic"]).toBeUndefined();
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(xml, "com.google.android.geo.API_KEY"),
    ).toBe("maps-key");
  });

  test("has room for the cache and the set queue", async () => {
    expect(await read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test("includes the Wear OS app with its icons, and is new enough for Health Connect", async () => {
    const [, wear] = (await read("android/settings.gradle")).match(/':wear'.*rootDir, '(.*)'/);
    expect(await read(`android/${wear}/build.gradle`)).toContain("com.android.application");
    expect(await readdir(join(folder, "android/wear-res/drawable-nodpi"))).toEqual([
      "launcher_logo.png",
      "status_logo.png",
    ]);
    expect(await read("android/gradle.properties")).toMatch(/^android.minSdkVersion=26$/m);
  });
});

describe("iOS", async () => {
  const info = plist.parse(await read("ios/Samebar/Info.plist"));
  const entitlements = plist.parse(await read("ios/Samebar/Samebar.entitlements"));

  test("asks only for permissions that the app uses, in its own words", () => {
    const purposes = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    expect(purposes.sort()).toEqual([
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
    for (const purpose of purposes) expect(info[purpose]).toMatch(/^Samebar /);
  });

  test("has its name and scheme, follows the system's theme and allows no plain HTTP", () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: "Samebar",
      CFBundleURLTypes: [{ CFBundleURLSchemes: ["samebar", "app.samebar"] }],
      UIUserInterfaceStyle: "Automatic",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test("embeds the watch app, which may run workouts and gives the phone's reasons", async () => {
    const project = await read("ios/Samebar.xcodeproj/project.pbxproj");
    expect(project).toContain("Embed Watch Content");
    expect(project).toContain("PRODUCT_BUNDLE_IDENTIFIER = app.samebar.watchkitapp;");
    expect(project).toContain("INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.samebar;");

    const [, granted] = project.match(/CODE_SIGN_ENTITLEMENTS = "?([^";]*Watch[^";]*)/);
    expect(plist.parse(await read(`ios/${granted}`))).toEqual({
      "com.apple.developer.healthkit": true,
    });
    const { WKBackgroundModes, ...purposes } = plist.parse(await read("watch/watchos/Info.plist"));
    expect(WKBackgroundModes).toEqual(["workout-processing"]);
    expect(info).toMatchObject(purposes);
  });

  test("is entitled to the server's links and passkeys, to HealthKit, and to alerts that pass Focus", () => {
    expect(entitlements).toEqual({
      "aps-environment": "development",
      "com.apple.developer.associated-domains": [
        "applinks:api.samebar.test",
        "webcredentials:api.samebar.test",
      ],
      "com.apple.developer.healthkit": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });
});
