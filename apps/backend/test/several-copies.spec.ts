import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";

import { aCatalogue, type BackendProcess } from "@antique-show/testing";
import request from "supertest";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { aPhoto, FIRST_START_MS, startBuilt } from "./support/built-backend.ts";
import { hasNginx, startNginx } from "./support/nginx.ts";
import { rawRequest } from "./support/raw-request.ts";

const LIMIT = 10;
const catalogue = aCatalogue();

// The tests run in order, and each leaves fewer copies alive.
describe.runIf(hasNginx || process.env.CI)("two copies behind nginx", () => {
  let first: BackendProcess;
  let second: BackendProcess;
  let nginx: Awaited<ReturnType<typeof startNginx>>;

  beforeAll(async () => {
    const options = { catalogue, env: { PROXY_HOPS: "1", AI_RATE_PER_MINUTE: String(LIMIT) } };
    first = await startBuilt(options);
    await first.untilReady();
    second = await startBuilt(options);
    await second.untilReady();
    nginx = await startNginx(first.url, second.url);
    // From here on, nginx would answer 500 if it tried to put a photo on the disk.
    await rm(join(nginx.folder, "temp"), { recursive: true });
  }, FIRST_START_MS);

  afterAll(() => Promise.all([first?.stop(), second?.stop(), nginx?.stop()]));

  const analyse = (photo: Buffer) =>
    request(nginx.url).post("/analyse").field("mode", "style").attach("photo", photo, "a.jpg");

  // Only Linux has a second loopback address by default.
  test.runIf(process.platform === "linux")("limit each visitor, and not the proxy", async () => {
    const post = async (localAddress: string, claimed: string) => {
      const headers = { "X-Forwarded-For": claimed };
      return (await rawRequest(`${nginx.url}/analyse`, { method: "POST", localAddress, headers }))
        .status;
    };
    const statuses = [];
    for (let call = 0; call <= 2 * LIMIT; call++) {
      statuses.push(await post("127.0.0.2", `192.0.2.${call}`));
    }
    expect(statuses.slice(0, LIMIT)).toEqual(Array(LIMIT).fill(400));
    expect(statuses).toContain(429);
    expect(await post("127.0.0.3", "127.0.0.2")).toBe(400);
  });

  test("refuse an oversized upload in JSON", async () => {
    const { status, body } = await rawRequest(`${nginx.url}/analyse`, {
      method: "POST",
      headers: { "Content-Length": 20_000_000 },
      agent: false,
    });
    expect(status).toBe(413);
    expect(JSON.parse(body.toString()).message).toContain("10 MB");
  });

  test("answer every call when one is killed in the middle of its work", async () => {
    const photo = await aPhoto();
    const analyses = Array.from({ length: 6 }, async () => await analyse(photo));
    await Promise.race(analyses);
    await first.stop("SIGKILL");

    for (let call = 0; call < 20; call++) {
      await request(nginx.url).get("/catalogue").expect(200, catalogue);
    }
    for (const { status, body } of await Promise.all([...analyses, analyse(photo)])) {
      expect(status).toBe(200);
      expect(body.categories).toContain("jewellery");
    }
    const log = await readFile(join(nginx.folder, "access.log"), "utf8");
    expect(log).toMatch(/POST 200 \S+ 502, 200/);
  });

  test("say when to come back once both are gone", async () => {
    await second.stop("SIGKILL");
    const { body } = await request(nginx.url)
      .get("/catalogue")
      .expect(503)
      .expect("Retry-After", "5");
    expect(body.message).toBe("No copy of the server is answering.");
  });

  test("leave no visitor's address in nginx's logs, even after those failures", async () => {
    for (const name of ["access.log", "error.log"]) {
      expect(await readFile(join(nginx.folder, name), "utf8")).not.toMatch(/127\.0\.0\./);
    }
  });
});
