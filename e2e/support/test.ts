import { expect, test as base } from "@playwright/test";

export const test = base.extend({
  /** The catalogue that the backend serves. */
  catalogue: async ({ request }, use) => use(await (await request.get("/catalogue")).json()),

  /** Any uncaught error in the page fails the test. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();

export async function standAt(page, { lat, lon }, accuracy = 5) {
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

/** Moves the show to a time zone where it is now `hour` o'clock. A faked clock would age each fix. */
export async function visitAt(page, catalogue, hour) {
  // The sign in these zones' names is the hours behind UTC.
  const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  const timeZone = `Etc/GMT${behind < 0 ? "" : "+"}${behind}`;
  const json = { ...catalogue, show: { ...catalogue.show, timeZone } };
  await page.route(/\/catalogue(\?|$)/, (route) => route.fulfill({ json }));
}

export { expect };
