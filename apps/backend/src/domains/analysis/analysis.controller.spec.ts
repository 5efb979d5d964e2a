import { outfitPicture } from "@antique-show/testing";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { AnalysisModule } from "./analysis.module.ts";
import { QUEUE_PLACES } from "./analysis.service.ts";
import { PhotoModel } from "./photo-model.service.ts";

const MEGABYTE = 1024 * 1024;
const SEEN = { style: ["western"], colours: ["black"], materials: [], categories: ["clothing"] };
const jpeg = await sharp(Buffer.from(outfitPicture())).resize(300).jpeg().toBuffer();
const padded = (bytes: number) => Buffer.concat([jpeg], bytes);

let backend: TestApp;
let modesRead: string[];
let modelFree: Promise<unknown>;

beforeAll(async () => {
  const model = {
    async call({ mode }) {
      modesRead.push(mode);
      await modelFree;
      return { seen: SEEN, advice: ["dark"] };
    },
  };
  backend = await startApp({
    modules: [AnalysisModule],
    env: { AI_RATE_PER_MINUTE: "100000" },
    override: (builder) => builder.overrideProvider(PhotoModel).useValue(model),
  });
});
afterAll(() => backend.close());
beforeEach(() => void (modesRead = []));

function holdModel() {
  let release = () => {};
  modelFree = new Promise<void>((resolve) => (release = resolve));
  onTestFinished(release);
  return release;
}

async function send(fields: Record<string, Buffer | string>, signal?: AbortSignal, to = backend) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, typeof value === "string" ? value : new Blob([value]));
  }
  const reply = await fetch(`${to.url}/analyse`, { method: "POST", body, signal });
  return { status: reply.status, retry: reply.headers.get("Retry-After"), ...(await reply.json()) };
}

describe("POST /analyse", () => {
  it("returns what to look for, what was seen, and advice", async () => {
    expect(await send({ mode: "style", photo: padded(10 * MEGABYTE) })).toMatchObject({
      status: 200,
      style: ["western", expect.any(String)],
      colours: ["black", "silver"],
      categories: ["jewellery", "scarves", "accessories"],
      seen: SEEN,
      advice: ["dark"],
    });
  });

  it("is described in the API's documentation", async () => {
    const { body } = await backend.http.get("/docs-json");
    const form = body.paths["/analyse"].post.requestBody.content["multipart/form-data"];
    expect(form.schema.required).toEqual(["photo", "mode"]);
  });
});

describe("bad input", () => {
  const withSize = (width: number, height: number) => {
    const file = Buffer.from(jpeg);
    const frame = file.indexOf("ffc0", 0, "hex");
    file.writeUInt16BE(height, frame + 5);
    file.writeUInt16BE(width, frame + 7);
    return file;
  };

  it.each([
    ["text", Buffer.from("Dear Mum"), 415, /not a JPEG/],
    ["an empty file", Buffer.alloc(0), 415, /not a JPEG/],
    ["an SVG", Buffer.from(outfitPicture()), 415, /not a JPEG/],
    ["a HEIC", Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), 415, /HEIC/],
    ["a JPEG cut in its header", jpeg.subarray(0, 40), 400, /cut off/],
    ["a JPEG cut in its pixels", jpeg.subarray(0, jpeg.length / 2), 400, /cut off/],
    ["over 10 MB", padded(10 * MEGABYTE + 1), 413, /10 MB/],
    ["over 50 megapixels", withSize(10_000, 5001), 413, /50 megapixels/],
    ["4 gigapixels", withSize(65_000, 65_000), 413, /50 megapixels/],
  ])("refuses a photo that is %s", async (_, photo, status, cause) => {
    const reply = await send({ mode: "style", photo });
    expect(reply).toMatchObject({ status, message: expect.stringMatching(cause) });
    expect(modesRead).toEqual([]);
  });

  it.each([
    ["no photo", { mode: "style" }, /^photo/],
    ["text for a photo", { mode: "style", photo: "me.jpg" }, /^photo/],
    ["the photo under another name", { mode: "style", image: jpeg }, /"photo"/],
    ["no mode", { photo: jpeg }, /^mode/],
    ["an unknown mode", { photo: jpeg, mode: "hat" }, /^mode.*visual, room, style/],
  ])("refuses a form with %s", async (_, fields, cause) => {
    expect(await send(fields)).toMatchObject({
      status: 400,
      message: expect.stringMatching(cause),
    });
  });

  it("answers any damaged photo with tags or a 4xx", async () => {
    const place = fc.nat(jpeg.length - 1);
    const edits = fc.array(fc.tuple(fc.oneof(fc.nat(700), place), fc.nat(255)), { minLength: 1 });
    const property = fc.asyncProperty(edits, fc.option(place), async (changes, cut) => {
      const photo = Buffer.from(jpeg.subarray(0, cut ?? undefined));
      changes.forEach(([at, byte]) => (photo[at] = byte));
      expect([200, 400, 413, 415]).toContain((await send({ mode: "room", photo })).status);
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it("answers any malformed body with a 400 that says what to send", async () => {
    const type = fc.constantFrom(
      "multipart/form-data; boundary=b",
      "multipart/form-data",
      "text/plain"
    );
    const piece = fc.oneof(
      fc.string(),
      fc.constantFrom(
        "--b\r\n",
        "\r\n--b--\r\n",
        'Content-Disposition: form-data; name="photo"; filename="a"\r\n\r\n',
        'Content-Disposition: form-data; name="mode[0][a]"\r\n\r\n'
      )
    );
    const property = fc.asyncProperty(type, fc.array(piece), async (contentType, pieces) => {
      const reply = await backend.http.post("/analyse").type(contentType).send(pieces.join(""));
      expect(reply.body).toEqual({ statusCode: 400, message: expect.stringMatching(/photo|mode/) });
    });
    await fc.assert(property, { seed: 2, numRuns: 150 });
  });
});

describe("under load", () => {
  async function burst(count: number, photo: Buffer, refusals: number) {
    const release = holdModel();
    const replies: Awaited<ReturnType<typeof send>>[] = [];
    const sent = Array.from({ length: count }, async () =>
      replies.push(await send({ mode: "style", photo }))
    );
    await vi.waitUntil(() => replies.length >= refusals, 15_000);
    expect(replies).toEqual(
      Array(refusals).fill(expect.objectContaining({ status: 503, retry: "5" }))
    );
    return async (...others: Promise<unknown>[]) => {
      release();
      await Promise.all([...sent, ...others]);
      return replies.filter(({ status }) => status === 200).length;
    };
  }

  it("refuses what the queue cannot hold, without waiting for the model", async () => {
    const finish = await burst(QUEUE_PLACES + 8, jpeg, 8);
    expect(await finish()).toBe(QUEUE_PLACES);
  });

  it("holds few large uploads, and keeps room for the app's small ones", async () => {
    const finish = await burst(10, padded(10 * MEGABYTE), 4);
    const small = send({ mode: "style", photo: jpeg });
    expect(await finish(small)).toBe(6);
    expect((await small).status).toBe(200);
    expect((await send({ mode: "style", photo: padded(10 * MEGABYTE) })).status).toBe(200);
  });

  it("drops the photo of a client that has gone", async () => {
    const release = holdModel();
    const first = send({ mode: "style", photo: jpeg });
    await vi.waitUntil(() => modesRead.length === 1, 15_000);

    const client = new AbortController();
    const closed = new Promise((resolve) =>
      backend.app.getHttpServer().once("request", (request, response) => {
        request.once("end", () => client.abort());
        response.once("close", resolve);
      })
    );
    await expect(send({ mode: "room", photo: jpeg }, client.signal)).rejects.toThrow();
    await closed;
    release();
    await Promise.all([first, send({ mode: "visual", photo: jpeg })]);
    expect(modesRead).toEqual(["style", "visual"]);
  });
});

describe("when the model cannot be had", () => {
  it("answers 503 with no tags, and still serves the catalogue", async () => {
    // No folder can be made inside a file, so this fails before any download.
    const env = { MODELS_DIR: import.meta.filename };
    const broken = await startApp({ modules: [AnalysisModule], env });
    onTestFinished(() => broken.close());
    await vi.waitFor(async () => {
      expect(await send({ mode: "style", photo: jpeg }, undefined, broken)).toEqual({
        status: 503,
        statusCode: 503,
        retry: "60",
        message: "The photo model is not available.",
      });
    }, 15_000);
    await broken.http.get("/health/ready").expect(503);
    await broken.http.get("/catalogue").expect(200);
  });
});
