import { distanceBetween, offsetBy } from "@antique-show/shared/geo";
import { generateWalk } from "@antique-show/testing";

import { button, expect, openTab, standAt, test } from "./support/test.ts";

const rowsOf = (page) => page.getByTestId(/^nearby-/);
const idsOf = (page) =>
  rowsOf(page).evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace("nearby-", "")));

/** A point so many metres from a booth in the middle of the show. */
function near({ vendors }, east, north) {
  return offsetBy(vendors[Math.floor(vendors.length / 2)], east, north);
}

async function openAt(page, point) {
  await page.context().grantPermissions(["geolocation"]);
  await standAt(page, point);
  await page.goto("/near-me");
  await expect(rowsOf(page).first()).toBeVisible();
}

/** Compares distances, since vendors that share a point are equally near. */
async function expectNearestFirst(page, { vendors }, point) {
  const distanceOf = (vendor) => distanceBetween(point, vendor);
  const nearest = vendors.map(distanceOf).sort((a, b) => a - b);
  const listed = async () =>
    (await idsOf(page)).slice(0, 8).map((id) => distanceOf(vendors.find((v) => v.id === id)));
  await expect.poll(listed).toEqual(nearest.slice(0, 8));
}

test("explains itself with location denied, and recovers when it is allowed", async ({
  page,
  catalogue,
}) => {
  await page.context().grantPermissions([]);
  await page.goto("/near-me");
  await expect(page.getByText(/never leaves this device/)).toBeVisible();
  await button(page, "Allow location").click();
  await expect(page.getByText("Location is blocked for this app")).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(0);

  await standAt(page, near(catalogue, 5, 5));
  await page.context().grantPermissions(["geolocation"]);
  await expectNearestFirst(page, catalogue, near(catalogue, 5, 5));
});

test("follows her offline, after a change of tab too", async ({ page, catalogue }) => {
  await openAt(page, near(catalogue, 3, 0));
  await page.context().setOffline(true);
  await openTab(page, "Info");
  await openTab(page, "Near Me");
  await standAt(page, near(catalogue, 3, 30));
  await expectNearestFirst(page, catalogue, near(catalogue, 3, 30));
});

test("stays within 30 m of a walk with bad first fixes and wild ones", async ({
  page,
  catalogue,
}) => {
  await page.context().grantPermissions(["geolocation"]);
  await page.goto("/near-me");
  await expect(page.getByText("Finding your position…")).toBeVisible();
  for (const { east, north, accuracy, phase } of generateWalk(2).slice(0, 100)) {
    const point = near(catalogue, east, north);
    const before = await idsOf(page);
    await standAt(page, point, accuracy);
    if (phase === "wild") {
      await page.waitForTimeout(500);
      expect((await idsOf(page)).slice(0, 5)).toEqual(before.slice(0, 5));
    } else if (phase === "walking") {
      const lag = async () => {
        const row = rowsOf(page).first();
        const [id] = await idsOf(page);
        const feet = Number(/(\d+) ft/.exec(await row.innerText())?.[1] ?? 0);
        const vendor = catalogue.vendors.find((candidate) => candidate.id === id);
        return vendor ? Math.abs(feet * 0.3048 - distanceBetween(point, vendor)) : Infinity;
      };
      await expect.poll(lag, { intervals: [20] }).toBeLessThanOrEqual(30);
    }
  }
});

test("moves no row under a pressed pointer", async ({ page, catalogue }) => {
  await openAt(page, near(catalogue, 3, 0));
  const before = (await idsOf(page)).slice(0, 5);
  await rowsOf(page).first().hover();
  await page.mouse.down();
  await standAt(page, near(catalogue, 3, 400));
  await page.waitForTimeout(1500);
  expect((await idsOf(page)).slice(0, 5)).toEqual(before);
  await page.mouse.move(5, 5);
  await page.mouse.up();
  await expectNearestFirst(page, catalogue, near(catalogue, 3, 400));
});

test("keeps her place deep in the list until she asks for the nearest", async ({
  page,
  catalogue,
}) => {
  await openAt(page, near(catalogue, 3, 0));
  await rowsOf(page).first().hover();
  await page.mouse.wheel(0, 700);
  await page.waitForTimeout(1500);
  const reading = page.getByTestId(`nearby-${(await idsOf(page))[7]}`);
  const before = await reading.boundingBox();
  await standAt(page, near(catalogue, 3, 40));
  await expect(button(page, "Show nearest now")).toBeVisible();
  expect(await reading.boundingBox()).toEqual(before);
  await button(page, "Show nearest now").click();
  await expectNearestFirst(page, catalogue, near(catalogue, 3, 40));
  await expect(rowsOf(page).first()).toBeInViewport();
});

test("keeps a labelled parking spot over a restart, and points back to it", async ({
  page,
  catalogue,
}) => {
  await openAt(page, near(catalogue, 0, 0));
  await button(page, "Save parking here").click();
  await button(page, "Add label").click();
  await page.getByRole("textbox", { name: "Label" }).fill("Row 4");
  await button(page, "Save label").click();
  await expect(page.getByText("Row 4", { exact: true })).toBeVisible();

  await openAt(page, near(catalogue, 0, 150));
  await button(page, "My car, 500 feet south, 2 minutes on foot").click();
  await expect(page.getByText("Row 4", { exact: true })).toBeVisible();
});

test("plans from a venue without location", async ({ page, catalogue }) => {
  const venue = catalogue.venues.find(({ category }) => category === "lodging");
  await page.goto("/near-me");
  await button(page, "Plan from a venue").click();
  await button(page, venue.name).click();
  await expectNearestFirst(page, catalogue, venue);
});
