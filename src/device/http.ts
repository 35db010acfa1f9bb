import { fetch } from "expo/fetch";
import type { HttpPort } from "@/src/ports/http";

export const http: HttpPort = {
  async get({ url, headers, signal }) {
    // Without cookies, a server cannot tie one lookup to the next.
    const response = await fetch(url, { headers, signal, credentials: "omit" });
    return { status: response.status, body: await response.text() };
  },
};
