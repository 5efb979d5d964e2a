import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { aCatalogue } from "@antique-show/testing";
import request from "supertest";
import { expect, onTestFinished, test, vi } from "vitest";

import { loadSettings } from "../src/config/settings.ts";
import { aPhoto, FIRST_START_MS, startBuilt } from "./support/built-backend.ts";

const SECRET = "zanzibar";
const ADDRESS = "192.0.2.77";

async function filesWrittenSince(time: number, folder: string): Promise<string[]> {
  const written = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const details = await stat(join(folder, name)).catch(() => undefined);
    if (details?.isFile() && details.mtimeMs >= time) {
      written.push(join(folder, name));
    }
  }
  return written;
}

test(
  "no photo, question or address reaches the backend's folders or its log",
  async () => {
    const { modelsDir } = loadSettings();
    // With "." as its home and temporary folder, all else that it writes is in `backend.folder`.
    const backend = await startBuilt({
      catalogue: aCatalogue(),
      env: { MODELS_DIR: modelsDir, HOME: ".", TMPDIR: ".", PROXY_HOPS: "1" },
    });
    onTestFinished(async () => void (await backend.stop()));
    await backend.untilReady();
    const logBefore = backend.log();
    const began = Date.now();

    const visitor = request
      .agent(backend.url)
      .set({ "X-Forwarded-For": ADDRESS, "User-Agent": SECRET, Cookie: `name=${SECRET}` });
    const analyse = (photo: Buffer) =>
      visitor
        .post(`/analyse?${SECRET}`)
        .field("mode", "style")
        .attach("photo", photo, `${SECRET}.jpg`);
    const photo = await aPhoto(SECRET);
    await analyse(photo).expect(200);
    await analyse(Buffer.from(SECRET)).expect(415);
    const turns = [{ role: "user", text: SECRET }];
    await visitor
      .post("/assistant")
      .send({ message: `A necklace for ${SECRET}`, turns })
      .expect(200);
    await visitor.post("/assistant").type("json").send(`{"message": ${SECRET}`).expect(400);
    await visitor.get(`/catalogue?since=${SECRET}`).expect(400);
    await visitor.post(`/${SECRET}`).expect(404);
    await vi.waitFor(() => expect(backend.log()).toContain('"status":404'));

    const log = backend.log().slice(logBefore.length);
    expect(log).toContain('"call":"/analyse","status":200');
    expect(log).toContain('"call":"/assistant","status":200');
    for (const trace of [SECRET, ADDRESS, "127.0.0.1", "necklace"]) {
      expect(log).not.toContain(trace);
    }
    expect(await filesWrittenSince(began, backend.folder)).toEqual([]);
    // Other tests share the models folder, and may be filling it.
    for (const path of await filesWrittenSince(began, modelsDir)) {
      const bytes = await readFile(path).catch(() => Buffer.of());
      expect(bytes.includes(`for ${SECRET}`) || bytes.includes(photo.subarray(-64))).toBe(false);
    }
  },
  FIRST_START_MS
);
