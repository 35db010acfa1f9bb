const { AndroidConfig, withEntitlementsPlist } = require("expo/config-plugins");

/** Firebase Messaging and ShortcutBadger, which expo-notifications depends on, declare these. */
const pushAndBadgePermissions = [
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.WAKE_LOCK",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/**
 * Takes out what expo-notifications adds for push and for badges. List it before that plugin:
 * changes to the entitlements run from the last plugin to the first.
 */
module.exports = function withLocalNotificationsOnly(config) {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(withoutPush, pushAndBadgePermissions);
};
