import { button, expect, openTab, test } from "./support/test.ts";

const failCatalogue = (page) => page.route("**/catalogue*", (route) => route.abort());

test("a fresh install loads the show and starts with nothing saved", async ({
  page,
  catalogue,
}) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: catalogue.show.seasonName })).toBeVisible();
  await expect(page.getByText(/all of it is fictional/)).toBeVisible();
  await openTab(page, "Saved");
  await expect(page.getByText("Tap a heart to save")).toBeVisible();
});

test("with no backend it asks to connect once, and then opens from its cache", async ({ page }) => {
  await failCatalogue(page);
  await page.goto("/");
  await expect(page.getByText("Connect once to load the show guide")).toBeVisible();

  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(button(page, "Style match")).toBeEnabled();

  await failCatalogue(page);
  await page.reload();
  await expect(button(page, "Style match")).toBeVisible();
});

test("the photo tools wait for a connection", async ({ page, context }) => {
  await page.goto("/");
  await expect(button(page, "Style match")).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText("Needs connection")).toHaveCount(3);
  await expect(button(page, "Style match")).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, "Style match")).toBeEnabled();
});

test("a second tab is told so, and works once the first is closed", async ({ page, context }) => {
  await page.goto("/");
  await expect(button(page, "Style match")).toBeVisible();
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("The guide is open in another tab")).toBeVisible();

  await page.close();
  await button(second, "Retry").click();
  await expect(button(second, "Style match")).toBeVisible();
});

test("the browser's Back button follows the screens", async ({ page }) => {
  await page.goto("/");
  await button(page, "Venues").click();
  await expect(page).toHaveURL("/venues");
  await openTab(page, "Info");
  await expect(page).toHaveURL("/info");
  await page.goBack();
  await expect(page).toHaveURL("/venues");
  await page.goBack();
  await expect(button(page, "Style match")).toBeVisible();
});
