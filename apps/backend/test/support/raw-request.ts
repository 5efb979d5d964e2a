import { once } from "node:events";
import { type IncomingMessage, request, type RequestOptions } from "node:http";
import { buffer } from "node:stream/consumers";

/** Sends a path exactly as written and leaves the reply encoded, which `fetch` does not. */
export async function rawRequest(url: string, options: RequestOptions, body?: string) {
  const pending = request(url, options).end(body);
  const [response] = (await once(pending, "response")) as [IncomingMessage];
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}
