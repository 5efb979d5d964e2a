import { button, expect, openTab, test } from "./support/test.ts";

const NOTE = "Ask about the <b>blue</b> one, and the £40 “odd” spoons in the back of the van";

async function addToMustVisit(page, vendors) {
  for (const { id } of vendors) {
    await page.goto(`/vendors/${id}`);
    await button(page, "Add to Must-visit").click();
    await expect(button(page, "Remove from Must-visit")).toBeVisible();
  }
  await openTab(page, "Saved");
}

function expectOrder(page, vendors) {
  const stops = vendors.map(({ name }, index) => `Stop ${index + 1}${name}`);
  return expect(page.getByTestId(/^must-visit-/)).toContainText(stops);
}

async function dragByFinger(page, handle, distance) {
  const cdp = await page.context().newCDPSession(page);
  const { x, y } = await handle.boundingBox();
  const touch = (type, touchPoints) => cdp.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [{ x: x + 20, y: y + 20 }]);
  await page.waitForTimeout(900);
  for (let step = 1; step <= 20; step++) {
    await touch("touchMove", [{ x: x + 20, y: y + 20 + (distance * step) / 20 }]);
    await page.waitForTimeout(30);
  }
  await touch("touchEnd", []);
}

test("a heart and a quickly typed note outlast a restart", async ({ page, catalogue }) => {
  const [{ id, name }] = catalogue.vendors;
  await page.goto(`/vendors/${id}`);
  await button(page, `Save ${name}`).click();
  await page.getByLabel("Your note").pressSequentially(NOTE);
  await openTab(page, "Saved");
  await expect(page.getByRole("button").filter({ hasText: NOTE })).toContainText(name);

  await page.goto(`/vendors/${id}`);
  await expect(button(page, `Unsave ${name}`)).toBeVisible();
  await expect(page.getByLabel("Your note")).toHaveValue(NOTE);
});

test("Must-visit is reordered by dragging, and renumbered after a removal", async ({
  page,
  catalogue,
}) => {
  const [first, second, third] = catalogue.vendors;
  await addToMustVisit(page, [first, second, third]);
  await expectOrder(page, [first, second, third]);

  await dragByFinger(page, button(page, `Reorder ${first.name}`), 240);
  await expectOrder(page, [second, third, first]);

  await button(page, `Remove ${third.name} from Must-visit`).click();
  await expectOrder(page, [second, first]);
  await page.reload();
  await expectOrder(page, [second, first]);
});
