import { screen } from "@testing-library/react-native";
import { launchApp } from "@/tests/support/app";
import { germanRegion, usRegion } from "@/tests/support/diary";
import { fill, openSetting, tap } from "@/tests/support/user";

async function addWeight(typed) {
  await openSetting("Add weight");
  await fill("Weight", typed);
  await tap("Save");
}

it.each(["72,4", "72.4"])("reads %s as 72.4 kg on a German phone", async (typed) => {
  const app = await launchApp({ region: germanRegion });
  await addWeight(typed);
  expect(await app.stored("weightEntry")).toMatchObject([{ kg: 72.4 }]);
});

it("still shows 187 lb after it is reopened and saved five times", async () => {
  await launchApp({ region: usRegion });
  await addWeight("187");
  for (let time = 0; time < 5; time++) {
    await tap("Add weight");
    await tap("Save");
  }
  expect(screen.getByText("Latest: 187 lb")).toBeVisible();
});

it("gives the limits in pounds to someone who uses them", async () => {
  await launchApp({ region: usRegion });
  await addWeight("30");
  expect(screen.getByText("Enter 44.1 to 881.8 lb.")).toBeVisible();
});
