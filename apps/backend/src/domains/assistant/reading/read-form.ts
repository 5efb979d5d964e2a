/** What is asked about some pieces, when it is not simply to see them. */
export type Form = "sellers" | "venues" | "prices";

const WHAT_PRICE =
  /\b(?:how (?:much|expensive|pricey)|are .* (?:expensive|pricey)|worth|cost|price(?! range is)|pricing|go for|going for|going rate|expect to (?:pay|spend))\b(?<!(?:good|low|best|any|that|same) price)/;
const WHO_SELLS =
  /(?:^|, |\b(?:and|so|know|me) )whos?\b|\banyone\b|\b(?:dealer|vendor|seller|booth|stall|specialist|speciali[sz]e)\b|\b(?:which|what|any) (?:shop|store)\b/;
const WHICH_VENUE =
  /\b(?:venue|(?:which|what|best) (?:place|field|barn|tent|market|area)|where should (?:i|we) (?:go|start|head))\b/;

const FORMS: [Form, RegExp][] = [
  ["sellers", WHO_SELLS],
  ["venues", WHICH_VENUE],
  ["prices", WHAT_PRICE],
];

export const readForm = (text: string): Form | undefined =>
  FORMS.find(([, words]) => words.test(text))?.[0];
