import { expect, test } from "./support/test.ts";
import { NOTE, QUESTION, SEARCH, standingPoint, tour } from "./support/tour.ts";

const FILES = /^\/(saved$|favicon\.ico$|_expo\/|assets\/|maplibre\/|photos\/)/;

test("a whole visit talks only to the backend, and tells it nothing personal", async ({
  page,
  context,
  catalogue,
  baseURL,
}) => {
  test.setTimeout(600_000);
  const requests = [];
  context.on("request", (request) => /^(blob|data):/.test(request.url()) || requests.push(request));
  // Chromium does not report a form that holds a file, so its fields are noted as it is sent.
  const forms = [];
  await page.exposeFunction("noteForm", (fields) => forms.push(fields));
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        window.noteForm([...body].map(([name, value]) => [name, value.type ?? value]));
      }
      send.call(this, body);
    };
  });
  const refused = [];
  page.on(
    "console",
    (line) => /Content Security Policy/.test(line.text()) && refused.push(line.text())
  );

  await tour(page, catalogue, () => undefined);

  expect(refused).toEqual([]);
  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(
    new Set([baseURL])
  );
  const calls = requests
    .map((request) => request.url().slice(baseURL.length))
    .filter((path) => !FILES.test(path) || path.includes("?"));
  const refresh = `/catalogue?since=${catalogue.catalogueVersion}`;
  expect(calls).toEqual(["/catalogue", "/analyse", "/assistant", refresh]);
  expect(forms).toEqual([
    [
      ["mode", "style"],
      ["photo", "image/jpeg"],
    ],
  ]);
  const asked = requests.find((request) => request.url().endsWith("/assistant"));
  expect(asked.postDataJSON()).toEqual({ message: QUESTION, turns: [] });

  const { lat, lon } = standingPoint(catalogue);
  const sent = decodeURIComponent(
    JSON.stringify(requests.map((request) => [request.url(), request.headers()]))
  );
  for (const secret of [
    NOTE,
    SEARCH,
    String(lat).slice(0, 6),
    String(lon).slice(0, 7),
    "/vendors/",
  ]) {
    expect(sent).not.toContain(secret);
  }
  expect(await context.cookies()).toEqual([]);
});
