import { offsetBy } from "@antique-show/shared/geo";

import { button, expect, openTab, standAt, test } from "./support/test.ts";

const pins = (page) => page.getByTestId(/^pin-/);
const pinNamed = (page, name) => page.getByTestId("map").getByRole("button", { name });
const largest = ({ venues }) =>
  venues.toSorted((a, b) => b.vendorIds.length - a.vendorIds.length)[0];
const libraryDrawn = (page) => expect(page.locator(".maplibregl-marker").first()).toBeAttached();

async function standNorthOf(page, point, metres) {
  await page.context().grantPermissions(["geolocation"]);
  await standAt(page, offsetBy(point, 0, metres));
}

/** Whether the line's blue is on the canvas halfway between the location dot and a flag's tip. */
async function isRouteDrawn(page, flag) {
  const from = await page.getByRole("img", { name: "Your location" }).boundingBox();
  const to = await flag.boundingBox();
  const x = (from.x + from.width / 2 + to.x + to.width / 2) / 2;
  const y = (from.y + from.height / 2 + to.y + to.height) / 2;
  const shot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const [red, , blue] = await page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext("2d");
      pen.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...pen.getImageData(0, 0, 1, 1).data];
    },
    [...shot]
  );
  return blue > red + 80;
}

test("clusters hold every vendor, and lead down to a vendor's screen", async ({
  page,
  catalogue,
}) => {
  await page.goto("/map");
  await libraryDrawn(page);
  const labels = await pins(page).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  const held = labels.reduce(
    (sum, label) => sum + Number(/^(\d+) vendor/.exec(label)?.[1] ?? 0),
    0
  );
  expect(held).toBe(catalogue.vendors.length);
  for (const pin of await pins(page).all()) {
    const { width, height } = await pin.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }

  const venue = largest(catalogue);
  const cluster = page.getByTestId(`pin-${venue.id}`);
  const booth = pinNamed(page, /, Vendor$/).first();
  const vendorsInside = async () => parseInt(await cluster.getAttribute("aria-label"));
  for (
    let inside = await vendorsInside();
    inside >= venue.vendorIds.length;
    inside = await vendorsInside()
  ) {
    await cluster.click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await button(page, "Zoom in").click();
  const name = (await booth.getAttribute("aria-label")).replace(/, Vendor$/, "");
  await booth.press("Enter");
  await button(page, "View details").click();
  await expect(page).toHaveURL(/\/vendors\//);
  await expect(page.getByRole("heading", { name })).toBeVisible();
});

test("a cluster that cannot split opens a list", async ({ page, catalogue }) => {
  const room = catalogue.venues.find(
    ({ id, lat, vendorIds }) =>
      vendorIds.length > 1 &&
      catalogue.vendors.every((vendor) => vendor.venueId !== id || vendor.lat === lat)
  );
  await page.goto(`/map?focus=${room.id}`);
  await libraryDrawn(page);
  await page.getByTestId(`pin-${room.id}`).click();
  await expect(page.getByRole("heading", { name: /^\d+ places here$/ })).toBeVisible();
  await page.getByRole("dialog").getByText(/Booth/).first().click();
  await expect(page).toHaveURL(/\/vendors\//);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the Essentials chip shows ATMs, food and restrooms", async ({ page }) => {
  await page.goto("/map");
  await expect(pins(page).first()).toBeVisible();
  await expect(pinNamed(page, /restroom/i)).toHaveCount(0);
  await button(page, "Essentials").click();
  for (const kind of [/ATM/, /food/i, /restroom/i]) {
    await expect(pinNamed(page, kind).first()).toBeInViewport();
  }
});

test("a drag that starts on a pin moves the map and presses nothing", async ({
  page,
  catalogue,
}) => {
  const venue = largest(catalogue);
  await page.goto(`/map?focus=${venue.id}`);
  await libraryDrawn(page);
  const flag = page.getByTestId("pin-target");
  await flag.hover();
  const { x, y } = await flag.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 60, y + 120, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await flag.boundingBox()).y).toBeGreaterThan(y + 60);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the wheel splits clusters, and Navigate re-aims a map that is already open", async ({
  page,
  catalogue,
}) => {
  const venue = largest(catalogue);
  await standNorthOf(page, venue, -400);
  await page.goto("/map");
  await libraryDrawn(page);
  const pin = page.getByTestId(`pin-${venue.id}`);
  const label = await pin.getAttribute("aria-label");
  await pin.getByText(/^\d+$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(pin).not.toHaveAttribute("aria-label", label, { timeout: 500 });
  }).toPass();

  await openTab(page, "Discover");
  await button(page, "Venues").click();
  await button(page, "Sort by distance").click();
  await page.getByTestId(`venue-${venue.id}`).getByText(venue.name).click();
  await button(page, "Navigate").click();
  await expect(page.getByTestId("route")).toContainText("0.25 mi · N 0°");
  await expect(page.getByTestId("pin-target")).toBeInViewport({ ratio: 1 });
  await expect.poll(() => isRouteDrawn(page, page.getByTestId("pin-target"))).toBe(true);
});

test("first opened offline, the map has pins, parking and the way back", async ({
  page,
  context,
  catalogue,
}) => {
  await standNorthOf(page, largest(catalogue), 600);
  const worker = page.waitForEvent("worker", (started) => started.url().includes("maplibre"));
  await page.goto("/");
  await (await worker).evaluate("true");
  await context.setOffline(true);
  await openTab(page, "Map");
  await libraryDrawn(page);
  await expect(pins(page).first()).toBeVisible();

  await button(page, "Save parking here").click();
  await expect(button(page, "Parking spot")).toBeVisible();
  await standNorthOf(page, largest(catalogue), 900);
  await button(page, "Back to car").click();
  await expect(page.getByTestId("route")).toContainText("980 ft · S 180°");
  await expect(page.getByTestId("route")).toContainText("straight line");
  await expect.poll(() => isRouteDrawn(page, button(page, "Parking spot"))).toBe(true);

  await button(page, "Save parking here").click();
  await button(page, "Replace").click();
  await expect(page.getByTestId("route")).toContainText("Right here");
  await button(page, "Delete parking spot").click();
  await button(page, "Delete").click();
  await expect(button(page, "Parking spot")).toHaveCount(0);
});

const WITHOUT_MAPLIBRE = {
  "its bundle cannot be fetched": (page) => page.route(/LibreMap/, (route) => route.abort()),
  "there is no WebGL": (page) =>
    page.addInitScript(() => (globalThis.HTMLCanvasElement.prototype.getContext = () => null)),
};

for (const [cause, arrange] of Object.entries(WITHOUT_MAPLIBRE)) {
  test(`the plan stands in for MapLibre when ${cause}`, async ({ page, catalogue }) => {
    const venue = largest(catalogue);
    await arrange(page);
    await standNorthOf(page, venue, -500);
    await page.goto(`/map?to=${venue.id}`, { waitUntil: "networkidle" });
    await expect(page.getByTestId("plan-map")).toBeVisible();
    await expect.poll(() => isRouteDrawn(page, page.getByTestId("pin-target"))).toBe(true);
    await page.getByTestId("pin-target").click();
    await expect(page.getByRole("dialog", { name: venue.name })).toBeVisible();
  });
}
