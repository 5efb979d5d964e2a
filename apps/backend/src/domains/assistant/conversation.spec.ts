import { createGuide } from "@antique-show/shared/guide";
import {
  aCatalogue,
  anEssential,
  anItem,
  at,
  aVendor,
  aVenue,
  SHOW_NOON,
} from "@antique-show/testing";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";

import { QUESTIONS } from "../../../test/support/assistant-questions.ts";
import { ensureModelFiles } from "../../common/models/model-files.ts";
import { loadSettings } from "../../config/settings.ts";
import { createSampleShow } from "../../tools/sample/create-sample-show.ts";
import { converse } from "./conversation.ts";
import { openListener } from "./meaning/listener.ts";
import { MINILM } from "./meaning/minilm.ts";
import { loadStock } from "./stock/stock.ts";

let listen;
beforeAll(async () => {
  const { modelsDir } = loadSettings({ MODELS_DIR: process.env.MODELS_DIR });
  listen = await openListener(await ensureModelFiles(modelsDir, MINILM));
}, 600_000);

/** The last answer of a chat whose messages are parted by " >> ". */
async function chat(guide, messages, now = SHOW_NOON) {
  const turns = [];
  let answer;
  for (const message of messages.split(" >> ")) {
    answer = await converse(await loadStock(guide), listen, { message, turns }, now);
    turns.push({ role: "user", text: message }, { role: "assistant", text: answer.text });
  }
  return answer;
}

describe("on the sample show", () => {
  const now = Date.parse("2027-01-06T18:00:00Z");
  const guide = createGuide(createSampleShow({ now }));
  const fits = (item, patterns) =>
    patterns.every((pattern) =>
      new RegExp(pattern, "i").test([item.title, ...item.tags, ...item.colours].join(" "))
    );

  it.each(QUESTIONS)("answers “$ask”", async ({ ask, piece, seller, place, says = /./, max }) => {
    const { text, citedIds } = await chat(guide, ask, now);
    const [first] = citedIds;
    const named = guide.venueById.get(first) ?? guide.vendorById.get(first);

    expect(text).toMatch(says);
    if (piece) {
      expect(guide.itemById.get(first)).toSatisfy((item) => fits(item, piece));
    } else if (seller) {
      expect(guide.itemsOf(first).some((item) => fits(item, seller))).toBe(true);
    } else if (place) {
      expect(`${named.name} ${named.category}`).toMatch(place);
    } else {
      expect(citedIds).toEqual([]);
    }
    for (const id of citedIds) {
      const item = guide.itemById.get(id);
      const vendor = guide.vendorById.get(item?.vendorId ?? id);
      expect(text).toContain(item?.title ?? (vendor ?? guide.venueById.get(id)).name);
      if (max) {
        expect(Math.max(vendor.priceMin ?? Infinity, item?.price ?? 0)).toBeLessThanOrEqual(max);
      }
    }
  });

  it.each(["where can i find #", "#", "what does # sell?", "tell me about #"])(
    "knows names in “%s”",
    async (frame) => {
      const places = [...guide.venues, ...guide.vendors.filter((_, index) => index % 6 === 0)];
      for (const { id, name } of places) {
        expect.soft((await chat(guide, frame.replace("#", name), now)).citedIds[0], name).toBe(id);
      }
    }
  );

  it.each([
    "the hallway",
    "the porch",
    "my kitchen",
    "a small bathroom",
    "the dining room",
    "our bedroom",
  ])("tells lighting %s from furnishing it", async (room) => {
    const firstTags = async (ask) =>
      guide.itemById.get((await chat(guide, ask, now)).citedIds[0]).tags;
    expect(await firstTags(`something to light ${room}`)).toContain("lighting");
    expect(await firstTags(`something for ${room}`)).not.toContain("lighting");
  });

  it("answers any jumble of questions with whole sentences and known ids", async () => {
    const words = QUESTIONS.flatMap(({ ask }) => ask.split(" "));
    const jumble = fc.array(
      fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 9 }, fc.string({ unit: "binary" })),
      { minLength: 1, maxLength: 12 }
    );
    await fc.assert(
      fc.asyncProperty(jumble, async (parts) => {
        const { text, citedIds } = await chat(guide, parts.join(" "), now);
        expect(text).toMatch(/^\S.*[^:\s]$/s);
        expect(text).not.toMatch(/undefined|NaN|\[object|“”|find {2}/);
        expect(
          citedIds.every(
            (id) => guide.itemById.has(id) || guide.vendorById.has(id) || guide.venueById.has(id)
          )
        ).toBe(true);
      }),
      { seed: 7, numRuns: 300 }
    );
  });
});

describe("on an editor's show", () => {
  const piece = (id, title, price, vendorId = "v1") =>
    anItem({ id, title, price, vendorId, tags: [], colours: [] });
  const guide = createGuide(
    aCatalogue({
      show: { currency: "GBP" },
      venues: [
        aVenue({ admission: "£5." }),
        aVenue({ id: "p2", name: "The Old Maltings", hours: [], admission: "", ...at(750, 0) }),
      ],
      vendors: [
        aVendor({ categories: ["Tables"] }),
        aVendor({
          id: "v2",
          name: "French Country",
          venueId: "p2",
          booth: "B-07",
          categories: ["Rugs"],
        }),
        aVendor({ id: "v3", name: "No Prices", priceMin: null, priceMax: null }),
      ],
      items: [
        piece("oak", "Oak refectory table", 800),
        piece("pine", "French country pine table", 300),
        piece("ask", "Elm table", null),
        piece("hidden", "Teak table", 100, "v3"),
        piece("saw", "Stanley hand saw", 25),
      ],
      essentials: [anEssential({ name: "Barn loos" })],
    })
  );

  it.each([
    ["oak table", ["oak"], "Oak refectory table, £800, from Silver Spur"],
    ["table under 500", ["pine"], "just one match for tables for £500 or less"],
    ["walnut table under 500", ["pine"], "can't find any walnut tables"],
    ["table under 20", [], "can't find any tables for £20 or less"],
    ["oak table >> anything else?", [], "That's all"],
    ["french country table", ["pine"], "French tables"],
    ["any saws?", ["saw"], "Stanley hand saw"],
    ["table saw", [], "can't find “table saw”"],
    ["who sells rugs", ["v2"], "not every dealer lists their pieces"],
    ["who is in booth b7", ["v2"], "French Country is at The Old Maltings, booth B-07"],
    ["is pecan barn open on Sunday", ["p1"], "Tomorrow, Pecan Barn is open 9 am – 6 pm"],
    ["is pecan barn open on March 30", ["p1"], "isn't open on Tue 30 Mar"],
    ["oak table >> when do they close?", ["p1"], "Silver Spur is at Pecan Barn"],
    ["when does the old maltings open", ["p2"], "lists no hours"],
    ["when does Marburger open", [], "can't find “marburger”"],
    ["toilets near the old maltings", [], "(Barn loos) is about 10 minutes on foot"],
    ["where can I stay", [], "nowhere to stay"],
  ])("answers “%s”", async (ask, citedIds, words) => {
    expect(await chat(guide, ask)).toEqual({ citedIds, text: expect.stringContaining(words) });
  });

  it("has an answer to every question when the show is empty", async () => {
    const empty = createGuide(aCatalogue({ venues: [], vendors: [], items: [] }));
    for (const { ask } of QUESTIONS) {
      expect(await chat(empty, ask), ask).toEqual({
        text: expect.stringMatching(/[.?”]$/),
        citedIds: [],
      });
    }
  });
});
