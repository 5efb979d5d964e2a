import { button, expect, test } from "./support/test.ts";

/** The list recycles its rows, so their order on screen is not their order in the page. */
const topRow = (page) =>
  page.getByTestId(/^venue-/).evaluateAll((rows) => {
    const top = (row) => row.getBoundingClientRect().top;
    return rows.sort((a, b) => top(a) - top(b))[0]?.dataset.testid;
  });

test("a fresh install lists more than 45 venues, by name", async ({ page, catalogue }) => {
  const byName = catalogue.venues.toSorted((a, b) => a.name.localeCompare(b.name));
  expect(byName.length).toBeGreaterThan(45);
  await page.goto("/");
  await button(page, "Venues").click();
  await expect(page.getByText(`${byName.length} venues`, { exact: true })).toBeVisible();
  await expect.poll(() => topRow(page)).toBe(`venue-${byName[0].id}`);
  expect(await page.getByTestId(/^venue-/).count()).toBeLessThan(byName.length / 2);
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId(`venue-${byName.at(-1).id}`)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("sorting by distance offers location, then puts the nearest first", async ({
  page,
  context,
  catalogue,
}) => {
  const { id, lat, lon } = catalogue.venues[20];
  await page.goto("/venues");
  await button(page, "Sort by distance").click();
  await expect(button(page, "Allow location")).toBeVisible();
  await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
  await context.grantPermissions(["geolocation"]);
  await expect.poll(() => topRow(page)).toBe(`venue-${id}`);
  await expect(page.getByTestId(`venue-${id}`)).toBeInViewport();
});

test("a venue shows its terms and vendors, keeps its heart and opens the map", async ({
  page,
  catalogue,
}) => {
  const venue = catalogue.venues.find(({ vendorIds }) => vendorIds.length > 25);
  await page.goto(`/venues/${venue.id}`);
  await expect(page.getByRole("heading", { name: venue.name })).toBeVisible();
  await expect(page.getByText(venue.admission, { exact: true })).toBeVisible();
  await expect(
    page.getByRole("heading", { name: `${venue.vendorIds.length} vendors` })
  ).toBeAttached();
  await expect(page.getByTestId(/^vendor-/).first()).toBeAttached();
  expect(await page.getByTestId(/^vendor-/).count()).toBeLessThan(venue.vendorIds.length);

  await button(page, `Save ${venue.name}`).click();
  await expect(button(page, `Unsave ${venue.name}`)).toBeVisible();
  await page.reload();
  await expect(button(page, `Unsave ${venue.name}`)).toBeVisible();
  await button(page, "Show on map").click();
  await expect(button(page, `${venue.name}, Shopping`)).toBeInViewport();
});
