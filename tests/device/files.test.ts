import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "@/src/device/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Has the picker answer as on a phone: with a copy in the app's cache. */
function willPick(text) {
  const copy = new File(Paths.cache, "DocumentPicker", "5f1c.csv");
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "weights.csv", uri: copy.uri }],
  });
  return copy;
}

async function share(text) {
  await files.share({ name: "diary.json", type: "json", text });
  return new File(shareAsync.mock.lastCall[0]);
}

it("reads a picked file under its own name", async () => {
  willPick("Date");
  const { name, bytes } = await files.pick(4);
  expect([name, new TextDecoder().decode(bytes)]).toEqual(["weights.csv", "Date"]);
});

it("refuses a file over the limit", async () => {
  willPick("Date");
  expect(await files.pick(3)).toBe("tooLarge");
});

it.each([3, 4])("leaves no copy of a picked file behind, at a limit of %d bytes", async (limit) => {
  const copy = willPick("Date");
  await files.pick(limit);
  expect(copy.exists).toBe(false);
});

it("tells when the picker is closed", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick(4)).toBe("cancelled");
});

it("shares the later of two exports with the same name", async () => {
  await share("[1, 2]");
  expect(await (await share("[3]")).text()).toBe("[3]");
});

it("clears exports and picked copies from the cache", async () => {
  const cached = [await share("{}"), willPick("Date")];
  await files.clearCache();
  expect(cached.map((file) => file.exists)).toEqual([false, false]);
});

it("clears a cache that is already empty", async () => {
  await files.clearCache();
  await expect(files.clearCache()).resolves.toBeUndefined();
});
