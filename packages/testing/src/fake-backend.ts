import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import type { Analysis, Answer, Catalogue } from "@antique-show/types";

import { aCatalogue } from "./builders.ts";

export type Call = "catalogue" | "analyse" | "assistant";

export type Fault = "error" | "drop" | "rubbish" | "trickle" | { delayMs: number };

export interface Replies {
  catalogue: Catalogue;
  analyse: Analysis;
  assistant: Answer;
}

export interface SeenRequest {
  call: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface FakeBackend {
  url: string;
  /** Change these at any time. */
  replies: Replies;
  /** A fault lasts until it is set to undefined. */
  faults: Partial<Record<Call, Fault>>;
  requests: SeenRequest[];
  close: () => Promise<void>;
}

const TRICKLE_EVERY_MS = 5000;
const JSON_TYPE = { "Content-Type": "application/json" };

function defaultReplies(): Replies {
  return {
    catalogue: aCatalogue(),
    analyse: {
      style: ["western"],
      colours: ["black", "silver"],
      materials: ["denim"],
      categories: ["jewellery", "scarves", "accessories"],
    },
    assistant: { text: "Try this one.", citedIds: ["i1"] },
  };
}

function misbehave(fault: Fault, response: ServerResponse, answer: () => void): void {
  if (fault === "drop") {
    response.destroy();
  } else if (fault === "error") {
    response.writeHead(500, JSON_TYPE).end('{"message":"Internal server error"}');
  } else if (fault === "rubbish") {
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Log in to this Wi-Fi</h1>");
  } else {
    const timer =
      fault === "trickle"
        ? setInterval(() => response.write(" "), TRICKLE_EVERY_MS)
        : setTimeout(answer, fault.delayMs);
    response.on("close", () => {
      clearTimeout(timer);
    });
  }
}

/** The backend's three calls with fixed replies, on a free loopback port. */
export async function startFakeBackend(overrides: Partial<Replies> = {}): Promise<FakeBackend> {
  const replies = { ...defaultReplies(), ...overrides };
  const faults: FakeBackend["faults"] = {};
  const requests: SeenRequest[] = [];

  const server = createServer((request, response) => {
    const { url = "/", headers } = request;
    const { pathname, searchParams } = new URL(url, "http://localhost");
    const call = pathname.slice(1) as Call;
    const answer = () => {
      if (!(call in replies)) {
        response.writeHead(404, JSON_TYPE).end('{"message":"Not found"}');
      } else if (searchParams.get("since") === String(replies.catalogue.catalogueVersion)) {
        response.writeHead(204).end();
      } else {
        response.writeHead(200, JSON_TYPE).end(JSON.stringify(replies[call]));
      }
    };
    buffer(request).then(
      (body) => {
        requests.push({ call, url, headers, body });
        const fault = faults[call];
        if (fault) {
          misbehave(fault, response, answer);
        } else {
          answer();
        }
      },
      () => response.destroy()
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    replies,
    faults,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
