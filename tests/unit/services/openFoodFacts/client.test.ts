import { sampleCodes } from "@/dev/sample/products";
import { fetchHits, fetchProduct } from "@/src/services/openFoodFacts/client";
import { failureOf } from "@/src/services/openFoodFacts/requests";
import { germanRegion } from "@/tests/support/diary";
import { aLookupDevice, aProduct } from "@/tests/support/packagedFoods";

jest.mock("@/src/config/app", () => ({ appVersion: "1.2.3", contact: "help@brimful.example" }));

let device;
const sent = (name) => device.http.requests.map(({ url }) => new URL(url).searchParams.get(name));

function answerWith(status, body) {
  device.http.get = jest.fn(async () => ({ status, body }));
}

beforeEach(() => {
  jest.useFakeTimers();
  device = aLookupDevice(germanRegion);
});

it("names the app, its version and its contact", async () => {
  await fetchHits(device, "oat");
  expect(device.http.requests[0].headers["User-Agent"]).toBe(
    "Brimful/1.2.3 (help@brimful.example)",
  );
});

it("asks for the name in the phone's language", async () => {
  await fetchProduct(device, [sampleCodes.known]);
  expect(sent("fields")[0].split(",")).toContain("product_name_de");
});

it("sends a query as text", async () => {
  await fetchHits(device, "100% m&m's #1 + json=0");
  expect(sent("search_terms")).toEqual(["100% m&m's #1 + json=0"]);
});

it("lists a barcode once, and no record without a barcode or a name", async () => {
  const products = [aProduct(), aProduct(), aProduct({ code: "" }), { code: "96385074" }, null];
  answerWith(200, JSON.stringify({ count: "5", products }));
  expect(await fetchHits(device, "spelt")).toMatchObject([{ code: aProduct().code }]);
});

it("turns to the newer search when the main one is down", async () => {
  device.http.switches.mainSearchDown.set(true);
  expect(await fetchHits(device, "jumbo")).toMatchObject([
    { unread: true, food: { name: "Jumbo oat flakes", brand: "Acme" } },
  ]);
});

it("sends the newer search no operators", async () => {
  device.http.switches.mainSearchDown.set(true);
  await fetchHits(device, 'brands:"Müsli" AND (nuts*)');
  expect(sent("q").at(-1)).toBe("brands müsli and nuts");
});

it("does not ask again after a 429", async () => {
  answerWith(429, "<html>");
  await fetchHits(device, "oat").catch(failureOf);
  expect(device.http.get).toHaveBeenCalledTimes(1);
});

it.each([
  [503, "<html>"],
  [200, "<html>Sign in to this Wi-Fi"],
  [200, '{"products":[]}'],
  [200, '{"hits":[],"timed_out":true}'],
])("takes a search's %i %s as a failure", async (status, body) => {
  answerWith(status, body);
  expect(await fetchHits(device, "oat").catch(failureOf)).toBe("unreachable");
});

it("gives both searches 8 s between them", async () => {
  device.http.switches.foodsSilent.set(true);
  const slowRefusal = new Promise((resolve) =>
    setTimeout(resolve, 5000, { status: 503, body: "" }),
  );
  jest.spyOn(device.http, "get").mockReturnValueOnce(slowRefusal);
  const outcome = fetchHits(device, "oat").catch(failureOf);
  await jest.advanceTimersByTimeAsync(8000);
  expect(device.http.requests.at(-1).signal.aborted).toBe(true);
  expect(await outcome).toBe("unreachable");
});

it("counts requests to the newer search among the ten a minute", async () => {
  device.http.switches.mainSearchDown.set(true);
  for (let search = 0; search < 10; search++) await fetchHits(device, "oat").catch(failureOf);
  expect(device.http.requests).toHaveLength(10);
});

it("refuses a sixteenth product in a minute", async () => {
  for (let read = 0; read < 15; read++) await fetchProduct(device, [sampleCodes.known]);
  expect(await fetchProduct(device, [sampleCodes.known]).catch(failureOf)).toBe("overBudget");
});

it.each([404, 200])("takes a %i with status 0 as an unknown product", async (status) => {
  answerWith(status, '{"status":0}');
  expect(await fetchProduct(device, [sampleCodes.known])).toBeNull();
});

it("takes a 404 page as a failure", async () => {
  answerWith(404, "<html>");
  expect(await fetchProduct(device, [sampleCodes.known]).catch(failureOf)).toBe("unreachable");
});

it("keeps the barcode of a product with an empty record", async () => {
  answerWith(200, '{"status":1,"product":{}}');
  expect(await fetchProduct(device, [sampleCodes.known])).toMatchObject({
    food: { externalCode: sampleCodes.known },
    problems: [{ kind: "noName" }, { kind: "noFigures" }],
  });
});
