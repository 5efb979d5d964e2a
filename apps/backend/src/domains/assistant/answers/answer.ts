import { formatPrice } from "@antique-show/shared/money";
import type { Answer } from "@antique-show/types";

import { answerAboutVendor, answerBooth, whereIs } from "./dealers.ts";
import type { Enquiry } from "./enquiry.ts";
import { answerAdmission, answerHours } from "./hours.ts";
import { answerShopping } from "./shopping.ts";
import {
  answerAboutVenue,
  answerEatOrStay,
  answerEssential,
  answerOverview,
  answerParking,
  quoteNotes,
} from "./visit.ts";
import { anyOf, present, say } from "./wording.ts";

const WHAT_I_DO =
  "I can find pieces and dealers, tell you what things cost, and give you hours, admission and places to eat or stay.";
const ORDINALS = ["first", "second", "third"];

/** "Where is the second one?" and "who sells them?" are about the cards just shown. */
function answerAboutShown({
  stock: { guide },
  sentence: { text },
  shown,
}: Enquiry): Answer | undefined {
  const items = (shown.at(-1) ?? []).flatMap((id) => guide.itemById.get(id) ?? []);
  const ordinal = /\b(first|second|third|last)(?: one| piece| ,)/.exec(text)?.[1];
  const pointsAtAll =
    /\b(?:where|who|which booth|how much)\b.*\b(?:it|that|them|they|those|these)\b/.test(text) &&
    !/\belse\b/.test(text);
  const meant = ordinal
    ? [items.at(ORDINALS.indexOf(ordinal)) ?? []].flat()
    : pointsAtAll
      ? items
      : [];
  const picks = meant.map((item) => {
    const vendor = guide.vendorOf(item);
    const price =
      item.price === null
        ? "has no listed price"
        : `is ${formatPrice(item, vendor, guide.show.currency)}`;
    return {
      id: item.id,
      line: `${item.title} ${price}. It's with ${vendor.name}, ${whereIs(guide, vendor)}`,
    };
  });
  return picks.length > 0
    ? present(picks.length > 1 ? "Here's where they are:" : "Here it is:", picks)
    : undefined;
}

function answerAboutPlace(enquiry: Enquiry): Answer | undefined {
  const [venue] = enquiry.venues;
  return enquiry.vendors.length > 0
    ? answerAboutVendor(enquiry)
    : venue && answerAboutVenue(enquiry, venue);
}

export function answer(enquiry: Enquiry): Answer {
  const { theme, strangers } = enquiry;
  switch (theme) {
    case "shopping":
      return answerAboutShown(enquiry) ?? answerShopping(enquiry);
    case "booth":
      return answerBooth(enquiry);
    case "hours":
      return answerHours(enquiry);
    case "admission":
      return answerAdmission(enquiry);
    case "dining":
    case "lodging":
      return answerEatOrStay(enquiry, theme);
    case "restroom":
    case "atm":
      return answerEssential(enquiry, theme);
    case "parking":
      return answerParking(enquiry);
    case "overview":
      return answerAboutPlace(enquiry) ?? answerOverview(enquiry);
    case "practical":
      return say(
        quoteNotes(enquiry) ?? "The guide doesn't say, so it's best to ask the venue or the dealer."
      );
    case "advice":
      return say(
        `That's beyond the guide, and a dealer in that line is the one to ask. ${WHAT_I_DO}`
      );
    case "missing":
      return say(
        `I can't find ${anyOf(strangers.slice(0, 3).map((words) => `“${words.join(" ")}”`))} in the guide. Dealers bring more than they list, so it may still be worth asking around.`
      );
    case "greeting":
      return say(`Hello! ${WHAT_I_DO} What are you hunting for?`);
    case "thanks":
      return say("You're welcome. Happy hunting!");
    case "unrelated":
      return (
        answerAboutPlace(enquiry) ??
        say(`I only know about this show, so I can't help with that. ${WHAT_I_DO}`)
      );
    case "unclear":
      return (
        answerAboutPlace(enquiry) ??
        say(
          `I'm not sure what you're after, so try naming a piece, a style or a venue. ${WHAT_I_DO}`
        )
      );
  }
}
