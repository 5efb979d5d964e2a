import { button, expect, test } from "./support/test.ts";

test("search follows her typing offline, slips and all", async ({ page, context }) => {
  await page.goto("/");
  await button(page, "Search vendors and items").click();
  const field = page.getByRole("textbox", { name: "Search vendors and items" });
  await expect(field).toBeFocused();
  await context.setOffline(true);

  await page.keyboard.type("silk scarfs", { delay: 50 });
  await expect(field).toHaveValue("silk scarfs");
  await expect(page.getByTestId(/^result-/).first()).toContainText(/silk/i);

  await field.fill("b-4");
  await expect(page.getByTestId(/^result-/).first()).toContainText("Booth B4");
});
