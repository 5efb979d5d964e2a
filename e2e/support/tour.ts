import { offsetBy } from "@antique-show/shared/geo";
import { outfitPicture } from "@antique-show/testing";
import sharp from "sharp";

import { button, expect, openTab, standAt } from "./test.ts";

export const NOTE = "Offer forty for the pair";
export const QUESTION = "farmhouse table under 2000";
export const SEARCH = "turquoise braclet";

/** A few metres from a booth in the middle of the show. */
export function standingPoint({ vendors }) {
  return offsetBy(vendors[Math.floor(vendors.length / 2)], 7, 12);
}

async function matchAnOutfit(page, stop) {
  await button(page, "Style match").click();
  await stop("photo picker", button(page, "Take photo"));
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from library").click();
  const buffer = await sharp(Buffer.from(outfitPicture())).jpeg().toBuffer();
  await (await chooser).setFiles({ name: "outfit.jpg", mimeType: "image/jpeg", buffer });
  // In the sample show, the ids of pieces start with "i".
  const result = page.getByTestId(/^result-i/).first();
  await stop("results", result);
  await button(page, "Red").click();
  await stop("tag sheet", page.getByRole("dialog"));
  await button(page, "Close").click();
  await button(page, "Add the look to Must-visit").click();

  await result.getByText(/% match/).click();
  await stop("vendor", page.getByTestId("featured-piece"));
  await page.getByText("Tap to show the dealer").click();
  await stop("full-screen photo", page.getByRole("dialog"));
  await button(page, "Close").click();
  await page.getByLabel("Your note").fill(NOTE);
  await button(page, /^Unsave /).click();
  await stop("question about a note", page.getByRole("dialog"));
  await button(page, "Cancel").click();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await stop("discover with a recent look", page.getByText("Recent looks"));
}

async function searchAndAsk(page, stop) {
  await button(page, "Search vendors and items").click();
  await page.getByRole("textbox").fill(SEARCH);
  await stop("search", button(page, /^All \(/));
  await button(page, "Back").click();

  await button(page, "Ask the assistant").click();
  await stop("empty chat", page.getByText("What are you hunting for?"));
  await page.getByLabel("Message").fill(QUESTION);
  await button(page, "Send").click();
  await stop("chat", button(page, /^Save /).first());
  await button(page, "Back").click();
}

async function walkTheGrounds(page, catalogue, stop) {
  await openTab(page, "Near Me");
  await stop("near me without location", button(page, "Allow location"));
  await standAt(page, standingPoint(catalogue));
  await page.context().grantPermissions(["geolocation", "notifications"]);
  await stop("near me", page.getByTestId(/^nearby-/).first());

  await openTab(page, "Map");
  await stop("map", page.getByTestId(/^pin-/).first());
  await button(page, "Save parking here").click();
  await button(page, "Back to car").click();
  await stop("route", page.getByText(/straight line/));

  await openTab(page, "Info");
  await stop("info", button(page, "Refresh"));
  await button(page, "Refresh").click();
  await button(page, "Venues").click();
  await stop("venues", button(page, "Sort by name"));
  await page
    .getByRole("button")
    .filter({ hasText: /\d vendors/ })
    .first()
    .click();
  await stop("venue", button(page, "Show on map"));
}

/** Uses the whole app as a visitor would, and calls `inspect(name)` on each screen once it is still. */
export async function tour(page, catalogue, inspect) {
  async function stop(name, landmark) {
    await expect(landmark).toBeVisible();
    // Entrances fade in, and half-faded text would fail a contrast check.
    await page.waitForTimeout(600);
    await inspect(name);
  }

  await page.goto("/saved");
  await stop("nothing saved", page.getByText("Tap a heart to save"));
  await openTab(page, "Discover");
  await stop("discover", button(page, "Style match"));
  await matchAnOutfit(page, stop);
  await searchAndAsk(page, stop);
  await walkTheGrounds(page, catalogue, stop);

  await openTab(page, "Saved");
  await page.getByRole("switch", { name: "Proximity alerts" }).click();
  await stop("saved", page.getByRole("switch", { checked: true }));
  await openTab(page, "Discover");
  await page.context().setOffline(true);
  await stop("offline", page.getByText("Needs connection").first());
}
