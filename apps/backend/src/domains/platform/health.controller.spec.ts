import { aCatalogue } from "@antique-show/testing";
import { afterEach, beforeEach, expect, test } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { Readiness } from "../../common/readiness.service.ts";

let backend: TestApp;
beforeEach(async () => {
  backend = await startApp({ catalogue: aCatalogue() });
});
afterEach(() => backend.close());

test("is live but not ready until every part has loaded, and says which is missing", async () => {
  const readiness = backend.app.get(Readiness);
  readiness.loading("photo model");
  readiness.failed("text model", "could not be downloaded");

  await backend.http.get("/health/live").expect(200);
  const { body } = await backend.http.get("/health/ready").expect(503).expect("Retry-After", "5");
  expect(body.message).toBe("photo model: still loading; text model: could not be downloaded");

  readiness.ready("photo model");
  readiness.ready("text model");
  await backend.http.get("/health/ready").expect(200);
});
