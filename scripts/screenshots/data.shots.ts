import { readFileSync } from "node:fs";
import { zipSync } from "fflate";
import { tour, type Tour } from "./tour";

const foodLog = [
  "Date,Name,Meal,Units,Calories,Deleted",
  "03/02/2026,Porridge,Breakfast,Cup,240,0",
  "06/09/2026,Lasagne,Dinner,Each,640,0",
  "06/09/2026,Tea,Snacks,Cup,#VALUE!,0",
  ...Array<string>(20).fill("06/09/2026,Toffee,Snacks,Each,45,1"),
].join("\n");

const loseItZip = zipSync({
  "food-logs.csv": Buffer.from(foodLog),
  "weights.csv": Buffer.from("Date,Weight\n03/14/2026,162.0\n"),
});

async function choose({ page, tap }: Tour, name: string, bytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(/^Choose a/)]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(bytes),
  });
}

tour("your data: export and restore", "sample", async (walk) => {
  const { page, tap, flip, shoot, shootAll } = walk;
  await tap("Settings", "tab");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(/^Export as JSON/)]);
  await page.getByText("Privacy and About").scrollIntoViewIfNeeded();
  await shoot("data-settings");
  await tap("Today", "tab");
  await tap(/ g \d+ kcal$/);
  await tap("Delete entry");
  await tap("Settings", "tab");
  await tap(/^Restore from a file/);
  await shoot("data-restore");
  const json = readFileSync(await download.path());
  await choose(walk, "half.json", json.subarray(0, 500));
  await shoot("data-restore-refused");
  await choose(walk, download.suggestedFilename(), json);
  await tap("Bring back deleted items", "switch");
  await shootAll("data-restore-preview");
  await flip("Storage is slow");
  await tap("Restore");
  await shoot("data-restore-saving");
});

tour("your data: restore on a new phone", "", async (walk) => {
  await walk.tap("Restore from a file");
  await choose(walk, "brimful.json", readFileSync("tests/fixtures/export-format-1.json"));
  await walk.tap("Restore");
  await walk.page.getByRole("tab", { name: "Today" }).waitFor();
  await walk.shoot("data-restored");
});

tour("your data: import, privacy", "sample", async (walk) => {
  const { tap, shoot, shootAll } = walk;
  await tap("Settings", "tab");
  await tap(/^Import from another app/);
  await shoot("data-import");
  await choose(walk, "loseit-export-for-someone-with-a-long-name-2027-01-07.zip", loseItZip);
  await shoot("data-import-questions");
  await tap(/^Month first/, "radio");
  await tap("Pounds", "radio");
  await shootAll("data-import-preview");
  await tap("Back");
  await tap(/^Privacy and About/);
  await shootAll("data-about");
});
