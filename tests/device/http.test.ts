import { fetch } from "expo/fetch";
import { http } from "@/src/device/http";

jest.mock("expo/fetch", () => ({
  fetch: jest.fn(async () => ({ status: 503, text: async () => "<html>" })),
}));

const { signal } = new AbortController();
const request = { url: "https://food.example", headers: { "User-Agent": "Brimful" }, signal };

it("resolves with an error page's status and body", async () => {
  expect(await http.get(request)).toEqual({ status: 503, body: "<html>" });
});

it("sends the headers and the signal, and no cookies", async () => {
  await http.get(request);
  expect(fetch).toHaveBeenLastCalledWith(request.url, {
    headers: request.headers,
    signal,
    credentials: "omit",
  });
});
