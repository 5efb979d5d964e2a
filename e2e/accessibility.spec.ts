import { AxeBuilder } from "@axe-core/playwright";

import { layoutFaults } from "./support/layoutFaults.ts";
import { expect, test, visitAt } from "./support/test.ts";
import { tour } from "./support/tour.ts";

test.describe.configure({ timeout: 600_000 });

const screenshot = (page, name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });

/** Badges are coloured while venues are open, and longest once they have shut. */
const OPEN_HOUR = 12;
const SHUT_HOUR = 22;

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no serious fault on any ${colorScheme} screen`, async ({ page, catalogue }) => {
    await page.emulateMedia({ colorScheme });
    await visitAt(page, catalogue, OPEN_HOUR);
    await tour(page, catalogue, async (name) => {
      await screenshot(page, name);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(serious, name).toEqual([]);
    });
  });
}

for (const { width, textScale } of [
  { width: 320, textScale: 1 },
  { width: 320, textScale: 2 },
]) {
  test(`nothing is cut off at ${width} px with text at ${textScale}×`, async ({
    page,
    catalogue,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await visitAt(page, catalogue, SHUT_HOUR);
    const browserSettings = await page.context().newCDPSession(page);
    await browserSettings.send("Page.enable");
    await browserSettings.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
    await tour(page, catalogue, async (name) => {
      await screenshot(page, name);
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    });
    const caption = page.getByText("Needs connection").first();
    await expect(caption).toHaveCSS("font-size", `${12 * textScale}px`);
  });
}
