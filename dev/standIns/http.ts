import type { HttpPort, HttpReply, HttpRequest } from "@/src/ports/http";
import type { NetworkPort } from "@/src/ports/network";
import { createSwitch, type StandIn } from "../devSwitch";
import { sampleProducts, type SampleProduct } from "../sample/products";

/** Answers as Open Food Facts does. Tests add to `products` and look into `requests`. */
export type HttpStandIn = StandIn<HttpPort, "foodsDown" | "foodsSilent" | "mainSearchDown"> & {
  products: SampleProduct[];
  requests: HttpRequest[];
};

const unavailable: HttpReply = { status: 503, body: "<html><h1>Service unavailable</h1></html>" };

const json = (body: object, status = 200): HttpReply => ({ status, body: JSON.stringify(body) });

function untilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was cancelled")));
  });
}

export function createHttpStandIn(network: NetworkPort): HttpStandIn {
  const foodsDown = createSwitch("Food database answers 503");
  const foodsSilent = createSwitch("Food database never answers");
  const mainSearchDown = createSwitch("Only the newer food search answers");
  const products = [...sampleProducts];
  const requests: HttpRequest[] = [];

  function matching(query: string | null): SampleProduct[] {
    const words = (query ?? "").toLowerCase().split(" ");
    return products.filter(({ product_name = "", brands = "" }) =>
      words.every((word) => `${product_name} ${brands}`.toLowerCase().includes(word)),
    );
  }

  function answer({ pathname, searchParams }: URL): HttpReply {
    if (pathname === "/cgi/search.pl") {
      const found = matching(searchParams.get("search_terms"));
      return mainSearchDown.isOn() ? unavailable : json({ count: found.length, products: found });
    }
    if (pathname === "/search") {
      const hits = matching(searchParams.get("q")).map(({ code, product_name, brands }) => ({
        code,
        product_name,
        brands: brands?.split(", ").map((brand) => `xx:${brand}`),
      }));
      return json({ count: hits.length, hits, timed_out: false });
    }
    const product = products.find(({ code }) => pathname === `/api/v2/product/${code}.json`);
    return product ? json({ status: 1, product }) : json({ status: 0 }, 404);
  }

  return {
    switches: { foodsDown, foodsSilent, mainSearchDown },
    products,
    requests,
    async get(request) {
      requests.push(request);
      if (!(await network.isOnline())) throw new Error("The network is unreachable");
      if (foodsSilent.isOn()) return untilAborted(request.signal);
      return foodsDown.isOn() ? unavailable : answer(new URL(request.url));
    },
  };
}
