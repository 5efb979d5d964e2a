import { button, expect, test } from "./support/test.ts";

const QUESTION = "farmhouse table under 2000";

test("cards are within the limit, last over a reload and open their vendor", async ({
  page,
  catalogue,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: /^Ask the assistant/ }).click();
  await page.getByRole("textbox", { name: "Message" }).fill(QUESTION);
  await page.keyboard.press("Enter");
  const cards = page.getByTestId(/^cited-/);
  await expect(cards).toHaveCount(3);
  await page.reload();
  await expect(cards).toHaveCount(3);

  const ids = await cards.evaluateAll((all) => all.map((card) => card.dataset.testid.slice(6)));
  const items = ids.map((id) => catalogue.items.find((item) => item.id === id));
  for (const { vendorId, price } of items) {
    const { priceMin } = catalogue.vendors.find(({ id }) => id === vendorId);
    expect(Math.max(priceMin ?? Infinity, price)).toBeLessThanOrEqual(2000);
  }
  await cards.first().getByText(items[0].title).click();
  await expect(page).toHaveURL(new RegExp(`/vendors/${items[0].vendorId}\\b`));
});

test("a failed question stays in the field", async ({ page }) => {
  await page.route("**/assistant", (route) => route.abort());
  await page.goto("/ask");
  const field = page.getByRole("textbox", { name: "Message" });
  await field.fill(QUESTION);
  await button(page, "Send").click();
  await expect(page.getByText("Couldn't analyse — try again")).toBeVisible();
  await expect(field).toHaveValue(QUESTION);
});
