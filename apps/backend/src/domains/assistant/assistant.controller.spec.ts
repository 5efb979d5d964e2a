import { aCatalogue, anItem } from "@antique-show/testing";
import fc from "fast-check";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { startApp } from "../../../test/support/start-app.ts";
import { AssistantModule } from "./assistant.module.ts";

let backend;
const ask = (body) => backend.http.post("/assistant").send(body);

beforeAll(async () => {
  backend = await startApp({
    modules: [AssistantModule],
    catalogue: aCatalogue(),
    env: { AI_RATE_PER_MINUTE: "100000" },
  });
  await backend.untilReady();
}, 600_000);
afterAll(() => backend.close());

it("answers from the catalogue, and from a new one once it is published", async () => {
  const question = { message: "something to wear round my neck under $500" };
  const { body } = await ask(question).expect(200);
  expect(body).toEqual({
    text: expect.stringContaining("Concho necklace, $120"),
    citedIds: ["i1"],
  });

  await backend.publish(aCatalogue({ catalogueVersion: 2, items: [anItem({ id: "i2" })] }));
  await vi.waitFor(async () => expect((await ask(question)).body.citedIds).toEqual(["i2"]), 20_000);
});

it.each([
  [{}, "message"],
  [{ message: "  " }, "message"],
  [{ message: "x".repeat(501) }, "message"],
  [{ message: "hi", turns: [{ role: "system", text: "" }] }, "turns"],
  [{ message: "hi", turns: Array(21).fill({ role: "user", text: "" }) }, "turns"],
])("refuses bad input, and names the field (%#)", async (body, field) => {
  expect((await ask(body).expect(400)).body.message).toContain(field);
});

it("answers the longest question that it accepts", async () => {
  const turns = Array(20).fill({ role: "user", text: "and 1, two hundred under ".repeat(160) });
  await ask({ message: "or ".repeat(166), turns }).expect(200);
});

it("gives any JSON an answer or a clear refusal", async () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("constructor", "__proto__", "when is (a+ open", "?!")
  );
  const turn = fc.record({ role: fc.constantFrom("user", "assistant"), text });
  const body = fc.record(
    { message: fc.oneof(text, fc.jsonValue()), turns: fc.oneof(fc.array(turn), fc.jsonValue()) },
    { requiredKeys: [] }
  );
  await fc.assert(
    fc.asyncProperty(body, async (sent) => {
      const { status, body: reply } = await ask(sent);
      expect([200, 400]).toContain(status);
      expect(status === 200 ? reply.text : reply.message).toMatch(/\w/);
    }),
    { seed: 7, numRuns: 200 }
  );
});
