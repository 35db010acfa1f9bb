import { sampleMenu } from "@/dev/sample/foods";
import { dailyKinds, sampleDay } from "@/dev/sample/sampleDay";
import { createCloudStandIn } from "@/dev/standIns/cloud";
import { createCloudServer } from "@/dev/standIns/cloudServer";
import { saveRecords } from "@/src/storage/records";
import { controlsWithoutRoleOrName, faintTexts } from "@/tests/support/access";
import { launchApp } from "@/tests/support/app";
import { TODAY, YESTERDAY } from "@/tests/support/dates";
import { fill, tap } from "@/tests/support/user";

const tab = (name) => () => tap(name, "tab");
const type = (label, text) => () => fill(label, text);

const settings = tab("Settings");
const signedIn = [
  settings,
  "Sign in",
  type("E-mail", "ada@brimful.example"),
  type("Password", "long enough"),
  "Sign in",
];

/** The way to each screen from launch. A text is a button to tap. */
const onboarding = {
  Welcome: [],
  "About you": ["Get started"],
  "Your days": ["Get started", "Skip"],
  "Your goals": ["Get started", "Skip", "Skip"],
};

const diary = {
  "Today, with a toast": ["+ Glass"],
  Calendar: ["Open calendar"],
  Breakdown: [/^Nutrition breakdown/],
  "Meal menu": ["More for Lunch"],
  Copy: ["More for Lunch", "Copy meal"],
  "Recipe editor": ["More for Lunch", "Save as recipe"],
  "Quick add, with an error": ["Quick add", "Save"],
  "Entry edit": ["Quick add", type("Calories", "9"), type("Name", "Mint"), "Save", "Mint"],
  "Add Food": ["Search"],
  Results: ["Search", type("Search foods", "oat")],
  "Typed meal": ["Search", type("Search foods", "2 eggs and 200 g milk")],
  Portion: ["Search", tab("My Foods"), "Flat white"],
  "Food editor": ["Search", "Create food", "Add a portion"],
  Scanner: ["Scan"],
  "Typed barcode": ["Scan", "Enter barcode"],
  Water: [tab("Water")],
  "Drink edit": [tab("Water"), "Bottle"],
  Progress: [tab("Progress")],
  "Weight history": [tab("Progress"), "History"],
  Settings: [settings],
  Profile: [settings, "Profile"],
  Goals: [settings, "Goals"],
  "Add weight": [settings, "Add weight"],
  Containers: [settings, "Containers"],
  Reminders: [settings, "Reminders"],
  Activity: [settings, "Activity"],
  Restore: [settings, "Restore from a file"],
  Import: [settings, "Import from another app"],
  About: [settings, "Privacy and About"],
  "Delete all data": [settings, "Delete all data"],
  "Sign in": [settings, "Sign in"],
  "Login code": [...signedIn.slice(0, 3), "E-mail me a code"],
  "Sign out": [...signedIn, settings, "Sign out"],
};

function launchWithTwoDays() {
  const server = createCloudServer();
  server.register("ada@brimful.example", "long enough");
  return launchApp({
    parts: { cloud: createCloudStandIn(server) },
    async seed(tx) {
      await saveRecords(tx, "food", Object.values(sampleMenu).flat());
      for (const day of [sampleDay(YESTERDAY, TODAY), sampleDay(TODAY, TODAY)]) {
        for (const kind of dailyKinds) await saveRecords(tx, kind, day[kind]);
      }
    },
  });
}

it.each(Object.entries({ ...onboarding, ...diary }))(
  "%s can be read by eye and by screen reader",
  async (name, steps) => {
    await (name in onboarding ? launchApp({ fresh: true }) : launchWithTwoDays());
    for (const step of steps) await (typeof step === "function" ? step() : tap(step));

    expect(controlsWithoutRoleOrName()).toEqual([]);
    expect(faintTexts()).toEqual([]);
  },
);
