import { readFile } from "node:fs/promises";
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

  test("has its maps key, and allows neither backups nor plain HTTP", () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(xml).$;
    expect(application["android:allowBackup"]).toBe("false");
    expect(application["android:usesCleartextTraffic"]).toBeUndefined();
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(xml, "com.google.android.geo.API_KEY"),
    ).toBe("maps-key");
  });

  test("has room for the cache and the set queue", async () => {
    expect(await read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });
});

describe("iOS", async () => {
  const info = plist.parse(await read("ios/Samebar/Info.plist"));
  const entitlements = plist.parse(await read("ios/Samebar/Samebar.entitlements"));

  test("asks only for permissions that the app uses, in its own words", () => {
    const purposes = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    expect(purposes).toEqual(["NSLocationWhenInUseUsageDescription"]);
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

  test("is entitled to the server's links and passkeys, and to alerts that pass Focus", () => {
    expect(entitlements).toEqual({
      "aps-environment": "development",
      "com.apple.developer.associated-domains": [
        "applinks:api.samebar.test",
        "webcredentials:api.samebar.test",
      ],
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });
});
