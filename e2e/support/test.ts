import { expect, test as base } from "@playwright/test";

// A new machine first downloads the models.
const MODELS_TIMEOUT_MS = 15 * 60 * 1000;

export const test = base.extend({
  /** The catalogue that the backend serves. */
  catalogue: async ({ request }, use) => use(await (await request.get("/catalogue")).json()),

  /** Name this fixture in a test that needs the photo model or the assistant. */
  models: [
    async ({ request }, use) => {
      const isReady = async () => (await request.get("/health/ready")).ok();
      await expect.poll(isReady, { timeout: MODELS_TIMEOUT_MS }).toBe(true);
      await use(true);
    },
    { timeout: MODELS_TIMEOUT_MS },
  ],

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

export { expect };
