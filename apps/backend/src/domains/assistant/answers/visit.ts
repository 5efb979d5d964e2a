import { groupBy } from "@antique-show/shared/guide";
import { isOpen, openStateOf } from "@antique-show/shared/hours";
import { counted } from "@antique-show/shared/words";
import { type Answer, type EssentialKind, foldWords, type Venue } from "@antique-show/types";

import { EVERYDAY_WORDS } from "../reading/everyday-words.ts";
import { type Enquiry, MAX_PICKS, unseen, venueMeant } from "./enquiry.ts";
import {
  closingKey,
  dayText,
  defaultDay,
  hoursOn,
  hoursText,
  shoppingVenues,
  venueHoursText,
} from "./hours.ts";
import { allOf, howFar, nearestFirst, present, say } from "./wording.ts";

/** The guide has no menus, so a craving can only be matched to a name. */
const CRAVINGS: [asked: RegExp, named: RegExp][] = [
  [/\b(?:bbq|barbecue|brisket|rib)\b/, /\b(?:bbq|barbe[cq]ue|smokehouse)\b/],
  [/\b(?:coffee|caffeine|latte|espresso|tea)\b/, /\b(?:coffee|cafe|espresso)\b/],
  [
    /\b(?:drink|beer|wine|cocktail|bar|pub|thirsty)\b/,
    /\b(?:bar|saloon|beer|pub|tavern|wine|brewery)\b/,
  ],
  [/\b(?:dessert|sweet|cake|treat)\b/, /\b(?:pie|ice cream|bakery|cake)\b/],
  [/\b(?:mexican|tex mex)\b/, /\b(?:taco|cantina|taqueria)\b/],
  [/\b(?:fish|seafood)\b/, /fish\b|\bseafood\b/],
  [/\b(?:camp\w*|tent|rv)\b/, /\b(?:camp\w*|rv)\b/],
  // Any roof will do for a hotel, so that the nearest comes first.
  [/\b(?:hotel|motel|room)\b/, /^(?!.*\b(?:camp\w*|rv)\b)/],
  [/\b(?:bnb|b b)\b/, /\b(?:breakfast|guesthouse|b b)\b/],
];
const MEALS: [asked: RegExp, servedAt: string][] = [
  [/\b(?:breakfast|morning)\b/, "08:30"],
  [/\b(?:lunch|brunch)\b/, "12:30"],
  [/\b(?:dinner|supper|tonight|evening)\b/, "19:00"],
  [/\blate\b/, "21:30"],
];

const ESSENTIALS: Record<EssentialKind, string> = {
  atm: "ATM",
  restroom: "restroom",
  food: "food stand",
};
const ON_THE_MAP = "I can't see where you are, but the Essentials chip on the Map shows them all.";

export function answerEssential(enquiry: Enquiry, kind: EssentialKind): Answer {
  const spots = enquiry.stock.guide.essentials.filter((spot) => spot.kind === kind);
  const venue = venueMeant(enquiry);
  const [nearest] = venue ? nearestFirst(venue, spots) : [];
  if (venue && nearest) {
    const name = nearest.name ? ` (${nearest.name})` : "";
    return say(
      `The nearest ${ESSENTIALS[kind]} to ${venue.name}${name} is ${howFar(venue, nearest)}. The Essentials chip on the Map shows it.`
    );
  }
  return say(
    spots.length > 0
      ? `The guide lists ${counted(spots.length, ESSENTIALS[kind])}. ${ON_THE_MAP}`
      : `The guide lists no ${ESSENTIALS[kind]}s.`
  );
}

export function answerEatOrStay(enquiry: Enquiry, category: "dining" | "lodging"): Answer {
  const { stock, sentence, time } = enquiry;
  const near = venueMeant(enquiry);
  if (near?.category === category && !/\b(?:near|else|other|close to)\b/.test(sentence.text)) {
    return answerAboutVenue(enquiry, near);
  }
  const verb = category === "dining" ? "eat" : "stay";
  const places = stock.guide.venues.filter(
    (venue) => venue.category === category && venue !== near
  );
  if (places.length === 0) {
    return category === "dining"
      ? answerEssential(enquiry, "food")
      : say("The guide lists nowhere to stay.");
  }
  const date = enquiry.day ?? defaultDay(time);
  const meal =
    category === "dining" ? MEALS.find(([asked]) => asked.test(sentence.text))?.[1] : undefined;
  const asked = sentence.words.filter(
    (word) => !EVERYDAY_WORDS.has(word) && !/^[hm]otel$/.test(word)
  );
  const fit = (venue: Venue) => {
    const name = foldWords(venue.name);
    const isCraved = CRAVINGS.some(
      ([craving, named]) => craving.test(sentence.text) && named.test(name.join(" "))
    );
    const isServing = meal
      ? hoursOn(venue, date).some((entry) => entry.open <= meal && meal < closingKey(entry))
      : category === "dining" && date === time.date && isOpen(openStateOf(venue, time));
    return (
      4 * Number(name.some((word) => asked.includes(word))) +
      2 * Number(isCraved) +
      Number(isServing)
    );
  };
  const ranked = nearestFirst(near ?? stock.guide.centre, places).sort((a, b) => fit(b) - fit(a));
  const picks = unseen(enquiry, ranked, ({ id }) => id)
    .slice(0, MAX_PICKS)
    .map((venue) => {
      const hours = category === "dining" && hoursText(venue, date);
      const facts = [
        near
          ? howFar(near, venue)
          : `${howFar(stock.guide.centre, venue).replace(" away", "")} from the middle of the show`,
        hours && `open ${hours} ${dayText(date, time)}`,
      ];
      return { id: venue.id, line: `${venue.name}: ${facts.filter(Boolean).join(", ")}` };
    });
  const lacks = category === "dining" ? "menus or prices" : "rates or vacancies";
  return picks.length === 0
    ? say(`That's every place to ${verb} in the guide.`)
    : present(
        `The guide has ${counted(places.length, "place")} to ${verb}, though not their ${lacks}. ${near ? `From ${near.name}, I'd` : "I'd"} try:`,
        picks
      );
}

export function answerAboutVenue(enquiry: Enquiry, venue: Venue): Answer {
  const { guide } = enquiry.stock;
  const [, other] = enquiry.venues;
  if (other && /\b(?:far|distance|walk)\b/.test(enquiry.sentence.text)) {
    return {
      text: `From ${venue.name}, ${other.name} is ${howFar(venue, other)}, in a straight line.`,
      citedIds: [venue.id, other.id],
    };
  }
  const vendors = guide
    .vendorsAt(venue.id)
    .toSorted((a, b) => guide.itemsOf(b.id).length - guide.itemsOf(a.id).length);
  const wares = [
    ...groupBy(
      vendors.flatMap(({ categories }) => categories),
      (one) => one.toLowerCase()
    ),
  ]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_PICKS)
    .map(([one]) => one);
  const picks = vendors.slice(0, MAX_PICKS - 1);
  const what = {
    shopping: `has ${counted(vendors.length, "dealer")}${wares.length > 0 ? `, and is strongest in ${allOf(wares)}` : ""}`,
    dining: "is a place to eat",
    lodging: "is a place to stay",
  }[venue.category];
  const facts = [
    `${venue.name} ${what}.${picks.length > 0 ? ` I'd start with ${allOf(picks.map(({ name }) => name))}.` : ""}`,
    venueHoursText(venue, enquiry),
    venue.admission && `Admission: ${venue.admission.replace(/\.$/, "")}.`,
  ];
  return {
    text: facts.filter(Boolean).join("\n\n"),
    citedIds: [venue, ...picks].map(({ id }) => id),
  };
}

export function answerOverview(enquiry: Enquiry): Answer {
  const { guide } = enquiry.stock;
  const venues = shoppingVenues(enquiry);
  const picks = unseen(enquiry, venues, ({ id }) => id)
    .slice(0, MAX_PICKS)
    .map(({ id, name, admission }) => ({
      id,
      line: `${name} has ${counted(guide.vendorsAt(id).length, "dealer")}${admission && `. Admission: ${admission.replace(/\.$/, "")}`}`,
    }));
  const size = `The show has ${counted(guide.vendors.length, "dealer")} at ${counted(venues.length, "shopping venue")}.`;
  return present(picks.length > 0 ? `${size} I'd start with the biggest:` : size, picks);
}

/** The organisers' own words, when they speak of what was asked. */
export function quoteNotes({ stock, sentence }: Enquiry): string | undefined {
  const asked = sentence.words.filter((word) => !EVERYDAY_WORDS.has(word));
  const notes = stock.guide.show.notes
    .split(/(?<=[.!?])\s+/)
    .filter((note) => foldWords(note).some((word) => asked.includes(word)));
  return notes.length > 0 ? `The organisers say: “${notes.join(" ")}”` : undefined;
}

export function answerParking(enquiry: Enquiry): Answer {
  const named = venueMeant(enquiry);
  const picks = (named ? [named] : shoppingVenues(enquiry))
    .filter(({ admission }) => /\bpark/i.test(admission))
    .slice(0, MAX_PICKS)
    .map(({ id, name, admission }) => ({ id, line: `${name} lists “${admission}”` }));
  const known = quoteNotes(enquiry) ?? "The guide doesn't list places to park.";
  return present(
    `${known} Once you've parked, tap “Save parking here” on the Map, and “Back to car” will lead you back.`,
    picks
  );
}
