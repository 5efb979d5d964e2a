import { ANY_GIFT, GIFTS, PERSONAL_GIFTS } from "../meaning/gifts.ts";
import type { Need } from "../meaning/needs.ts";
import { type Listen, nearestNeed, SURE } from "../meaning/senses.ts";

const OCCASION =
  /\b(?:gift|present|birthday|anniversary|christma|souvenir|housewarming|retir(?:ing|ement)|graduat\w+|(?:mother|father|valentine) day)\b/;
const FOR_SOMEONE = /\b(?:for|get|buy) (?:my|a|an|our|her|him|mom|mum|dad)\b/;
const ACQUAINTANCE = /\b(?:boss|friend|coworker|colleague|teacher|neighbou?r|kid|child)\b/;
const INTEREST =
  /\b(?:love|like|enjoy|into|collect|who|keen)\b (.+)|\b(\w+) (?:lover|fan|enthusiast|buff)\b|\b(gardener|cook|chef|baker|reader|travell?er|hostess)\b/;

export const speaksOfGift = (text: string) => OCCASION.test(text);

export const isForSomeone = (text: string) =>
  FOR_SOMEONE.test(text) &&
  (ACQUAINTANCE.test(text) || PERSONAL_GIFTS.some(([who]) => who.test(text)));

/** A gift follows the person's interests, and else who they are or the occasion. */
export async function chooseGift(text: string, listen: Listen): Promise<Need> {
  const interest = INTEREST.exec(text)?.slice(1).find(Boolean);
  const need = interest ? nearestNeed(await listen(`someone who loves ${interest}`)) : undefined;
  return need && need.score >= SURE
    ? need.sense
    : (GIFTS.find(([words]) => words.test(text))?.[1] ?? ANY_GIFT);
}
