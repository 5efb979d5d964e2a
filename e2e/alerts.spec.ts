import { offsetBy } from "@antique-show/shared/geo";

import { button, expect, openTab, standAt, test } from "./support/test.ts";

const toggleOf = (page) => page.getByRole("switch", { name: "Proximity alerts" });
const titlesOf = (page) => page.evaluate(() => window.posted.map(({ title }) => title));

const standSouthOf = (page, point, metres) => standAt(page, offsetBy(point, 0, -metres));

/** Keeps each real notification where the test can reach it. */
const recordNotifications = (page) =>
  page.addInitScript(() => {
    window.posted = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.posted.push(this);
      }
    };
  });

async function saveAndTurnOn(page, vendor, permissions = ["geolocation", "notifications"]) {
  await page.context().grantPermissions(permissions);
  await standSouthOf(page, vendor, 1000);
  await page.goto(`/vendors/${vendor.id}`);
  await button(page, `Save ${vendor.name}`).click();
  await expect(button(page, `Unsave ${vendor.name}`)).toBeVisible();
  await openTab(page, "Saved");
  await toggleOf(page).click();
}

/** Near Me shares the alerts' watch, so once it lists the vendor they have had the fix too. */
async function arriveAt(page, vendor) {
  await openTab(page, "Near Me");
  await standSouthOf(page, vendor, 0);
  await expect(page.getByTestId(`nearby-${vendor.id}`)).toBeVisible();
}

test("a favourite 100 m away raises one alert, which opens it", async ({ page, catalogue }) => {
  const [vendor] = catalogue.vendors;
  await recordNotifications(page);
  await saveAndTurnOn(page, vendor);
  await expect(toggleOf(page)).toBeChecked();
  await expect(page.getByText("alerts work only while this page is open")).toBeVisible();
  await openTab(page, "Discover");
  expect(await titlesOf(page)).toEqual([]);

  await standSouthOf(page, vendor, 100);
  await expect.poll(() => titlesOf(page)).toEqual([`${vendor.name} is nearby`]);
  await page.evaluate(() => window.posted[0].dispatchEvent(new Event("click")));
  await expect(page).toHaveURL(`/vendors/${vendor.id}`);

  await standSouthOf(page, vendor, 1000);
  await page.goto("/saved");
  await expect(toggleOf(page)).toBeChecked();
  await arriveAt(page, vendor);
  expect(await titlesOf(page)).toEqual([]);

  await page.clock.setSystemTime(Date.now() + 241 * 60_000);
  await standSouthOf(page, vendor, 100);
  await expect.poll(() => titlesOf(page)).toEqual([`${vendor.name} is nearby`]);
});

test("a browser with no notifications shows the alert in the page", async ({ page, catalogue }) => {
  const [vendor] = catalogue.vendors;
  await page.addInitScript(() => delete window.Notification);
  await saveAndTurnOn(page, vendor, ["geolocation"]);
  await standSouthOf(page, vendor, 100);
  await expect(page.getByText(`${vendor.name} is nearby`)).toBeVisible();
  await button(page, "View").click();
  await expect(page).toHaveURL(`/vendors/${vendor.id}`);
});

for (const [granted, reason] of [
  ["geolocation", "notifications are not allowed"],
  ["notifications", "location is not allowed"],
]) {
  test(`the toggle reverts when ${reason}, and still says why later`, async ({
    page,
    catalogue,
  }) => {
    await saveAndTurnOn(page, catalogue.vendors[0], [granted]);
    await expect(page.getByRole("alert")).toContainText(reason);
    await expect(toggleOf(page)).not.toBeChecked();
    await page.reload();
    await expect(page.getByRole("alert")).toContainText(reason);
  });
}

test("the toggle reverts when location is withdrawn", async ({ page, context, catalogue }) => {
  const [vendor] = catalogue.vendors;
  await recordNotifications(page);
  await saveAndTurnOn(page, vendor);
  await standSouthOf(page, vendor, 100);
  await expect.poll(() => titlesOf(page)).toHaveLength(1);

  await context.clearPermissions();
  await context.grantPermissions(["notifications"]);
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("location is not allowed");
  await expect(toggleOf(page)).not.toBeChecked();
  await expect(button(page, `Unsave ${vendor.name}`)).toBeVisible();
});
