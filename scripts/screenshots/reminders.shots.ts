import { tour } from "./tour";

tour("reminders", "sample&notificationsDenied", async ({ tap, type, flip, shoot, shootAll }) => {
  await tap("Settings", "tab");
  await tap(/^Reminders/);
  await shoot("reminders-off");
  await tap("Water reminders", "switch");
  await shoot("reminders-denied");
  await flip("Notifications are denied");
  await tap("Water reminders", "switch");
  await tap(/^End time/);
  await type("Time as HH:mm", "01:00");
  await shootAll("reminders");
  await flip("Show a pending reminder now");
  await tap("+ Bottle");
  await shoot("reminders-logged");
});

tour("activity", "sample&motionDenied", async ({ tap, flip, shoot, shootAll }) => {
  await tap("Settings", "tab");
  await tap(/^Activity/);
  await tap("Movement detection", "switch");
  await shoot("activity-denied");
  await flip("Motion access is denied");
  await flip("Walk 5200 steps");
  await flip("Walk 5200 steps");
  await tap("Movement detection", "switch");
  await shootAll("activity");
  await tap("Back");
  await shoot("activity-row");
  await tap("Water", "tab");
  await shoot("activity-water-goal");
});
