import type { Need } from "./needs.ts";

/** The first whose words are in the question suits the occasion. */
export const GIFTS: [words: RegExp, gift: Need][] = [
  [/\bsouvenir\b/, { purpose: "a souvenir that packs small", kinds: ["brooch", "scarf", "ring"] }],
  [
    /\b(?:housewarming|wedding|newlywed|couple|host|hostess|new home|new house|parent|in law)\b/,
    { purpose: "a home gift", kinds: ["vase", "candlestick", "decanter", "platter"] },
  ],
  [
    /\b(?:dad|father|husband|boyfriend|brother|son|grandpa|grandfather|grandad|uncle|nephew|man(?! cave)|men|guy|him)\b/,
    { purpose: "his gift", kinds: ["cufflinks", "watch", "decanter", "tie clip", "tie"] },
  ],
  [
    /\b(?:mom|mum|mother|wife|girlfriend|sister|daughter|grandma|grandmother|granny|aunt|niece|woman|women|lady|girl|her|anniversary)\b/,
    { purpose: "her gift", kinds: ["necklace", "scarf", "brooch", "earrings"] },
  ],
];

/** Those that are chosen for a person, whether or not the word "gift" is said. */
export const PERSONAL_GIFTS = GIFTS.slice(2);

export const ANY_GIFT: Need = {
  purpose: "a gift",
  kinds: ["brooch", "vase", "scarf", "candlestick", "print"],
};
