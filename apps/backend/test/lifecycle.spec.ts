import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, onTestFinished, test } from "vitest";

import { FIRST_START_MS, startBuilt } from "./support/built-backend.ts";

async function start() {
  const backend = await startBuilt();
  onTestFinished(async () => void (await backend.stop("SIGKILL")));
  return backend;
}

/** A request whose body has not been sent yet. */
async function beginPost(url: string) {
  const socket = connect(Number(new URL(url).port), "127.0.0.1");
  socket.write(
    "POST /nowhere HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n" +
      "Content-Length: 2\r\nExpect: 100-continue\r\n\r\n"
  );
  await once(socket, "data");
  return socket.pause();
}

test("says plainly that a setting is wrong", async () => {
  await expect(startBuilt({ env: { PORT: "eighty" } })).rejects.toThrow(
    /code 1:\nPORT must be a whole number from 0 to 65535, but it is "eighty".\n$/
  );
});

test("says plainly that its port is in use", async () => {
  const { port } = new URL((await start()).url);
  await expect(startBuilt({ env: { PORT: port } })).rejects.toThrow(
    new RegExp(`code 1:[^]*^Port ${port} is in use\\. [^\\n]*\\n$`, "m")
  );
});

test("ends cleanly on Ctrl-C while its models load", async () => {
  expect(await (await start()).stop("SIGINT")).toBe(0);
});

test(
  "finishes a reply in hand when told to stop, and does not wait for a stalled client",
  async () => {
    const backend = await start();
    await backend.untilReady();
    const [slow, stalled] = [await beginPost(backend.url), await beginPost(backend.url)];

    const exitCode = backend.stop();
    await sleep(300);
    slow.write("{}");

    expect(await text(slow)).toContain("Cannot POST /nowhere");
    expect(await text(stalled)).toBe("");
    expect(await exitCode).toBe(0);
  },
  FIRST_START_MS
);
