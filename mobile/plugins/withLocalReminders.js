const {
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const EXACT_ALARM = "android.permission.SCHEDULE_EXACT_ALARM";

/**
 * Reminders are local and must be punctual: no push entitlement on iOS, and exact alarms on
 * Android 12, which predates USE_EXACT_ALARM.
 *
 * Keep this first in app.json. Edits run from the last plugin to the first, and this one has to
 * follow expo-notifications, which adds the entitlement.
 */
module.exports = function withLocalReminders(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withAndroidManifest(withoutPush, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-permission"] = [
      ...(manifest["uses-permission"] ?? []).filter(
        ({ $ }) => $["android:name"] !== EXACT_ALARM,
      ),
      { $: { "android:name": EXACT_ALARM, "android:maxSdkVersion": "32" } },
    ];
    return mod;
  });
};
