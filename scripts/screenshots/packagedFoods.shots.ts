import { tour } from "./tour";

tour("packaged foods: search", "sample", async ({ page, tap, type, flip, shoot, shootAll }) => {
  async function search(query: string, awaited: string): Promise<void> {
    await type("Search foods", query);
    await page.getByText(awaited).first().scrollIntoViewIfNeeded();
  }

  await tap("Add to Dinner");
  await search("oat", "Packaged foods");
  await page.getByText("Ginger oat biscuits").scrollIntoViewIfNeeded();
  await shootAll("online-results");
  await search("xyzzy", "Nothing found online");
  await shoot("online-nothing");
  await flip("Only the newer food search answers");
  await search("acme", "Tap for its nutrients");
  await shoot("online-unread");
  await flip("Food database answers 503");
  await search("meadow", "Retry");
  await shoot("online-failed");
  await search("barista", "Search online");
  await shoot("online-held");
  await flip("Offline");
  await shoot("online-offline");
});

tour("packaged foods: scanner", "sample", async ({ tap, type, flip, shoot, shootAll }) => {
  await tap("Scan");
  await shoot("scanner");
  await tap("Unknown");
  await shoot("scanner-unknown");
  await tap("Try another barcode");
  await tap("Enter barcode");
  await type("Barcode", "4006381333932");
  await tap("Look up");
  await shoot("scanner-typing");
  await tap("Use the camera");
  await flip("Food database answers 503");
  await tap("Known");
  await shoot("scanner-failed");
  await flip("Food database answers 503");
  await tap("Retry");
  await shoot("scanner-match");
  await tap("Back");
  await tap("Scan");
  await tap("Doubtful");
  await shootAll("scanner-doubtful");
  await tap("Back");
  await flip("Camera permission denied");
  await tap("Scan");
  await shoot("scanner-denied");
});
