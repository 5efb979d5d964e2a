// Each file here is a catalogue as a release published it. Never change one: add the next.
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { startApp } from "../support/start-app.ts";

it.each(["catalogue-1.json"])("serves %s whole", async (name) => {
  const catalogue = await readFile(join(import.meta.dirname, name), "utf8");
  const { http, close } = await startApp({ catalogue });
  onTestFinished(close);
  const { body } = await http.get("/catalogue").expect(200);
  expect(body).toMatchObject(JSON.parse(catalogue));
});
