import type { Topic } from "../meaning/topics.ts";

/** "shopping" has a wish, "missing" names what the show lacks, and "unclear" says nothing by itself. */
export type Theme = Exclude<Topic, "browse"> | "shopping" | "missing" | "booth" | "unclear";

// All of these test folded words, so they have no plurals, and the first that fits wins.
const KEYWORDS: [Theme, RegExp][] = [
  ["booth", /\b(?:booth|stall) (?:number )?(?:[a-z]{1,2} ?)?\d/],
  [
    "restroom",
    /\b(?:restroom|toilet|loo|washroom|(?:lady|men|women|rest) room|wc|lavatory|porta ?pott\w+|(?<!my |our )bathroom)\b/,
  ],
  ["atm", /\b(?:atm|cashpoint|cash machine|(?:get|withdraw|need|out of)(?: some| more)? cash)\b/],
  [
    "lodging",
    /\b(?:hotel|motel|inn|lodging|accommodation|airbnb|bnb|b b|guesthouse|campground|campsite|camping|camp|rv|overnight|stay(?! open)|for the night)\b/,
  ],
  ["parking", /\b(?:parking|park|parked)\b/],
  [
    "admission",
    /\b(?:admission|ticket|entry|entrance|fee|free|pay (?:to|for (?:every|each))|get in|get into|to enter|cover charge)\b(?<!gluten free)/,
  ],
  [
    "dining",
    /\b(?:eat(?! (?:on|at|off|from|with) ,)|pub|(?:a|any|nearest|wine) bar(?= ,| near| open)|food|hungry|thirsty|lunch|dinner|supper|breakfast|brunch|restaurant|cafe|coffee|snack|bbq|barbecue|taco|beer|dining(?! room)|dine|ice cream)\b/,
  ],
  ["overview", /\bhow (?:many (?:dealer|vendor|venue|booth)|big is)\b/],
  [
    "hours",
    /\b(?:open|opening|close(?! to| by)|closed|closing|shut|hour(?<!(?:\d|an|few|have|couple of) hour)|date|what time|what day|when)\b/,
  ],
];

/** These hold even where a piece seems to be named, as in "book a table". */
const IDIOMS: [Theme, RegExp][] = [
  [
    "lodging",
    /\bbed (?:and |n )?breakfast\b|\bbed for (?:the night|tonight)\b|\b(?:rent|book) a cabin\b/,
  ],
  [
    "dining",
    /\b(?:book|reserve) a table\b|\b(?:cup|mug|glass|bottle) of\b(?! the)|\bbeer garden\b/,
  ],
  [
    "unrelated",
    /^(?:(?:can|could|will) you |please )*(?:write|draw|sing|compose|translate|calculate|ignore|pretend)\b/,
  ],
  [
    "thanks",
    /^(?:\w+ (?:, )?){0,2}(?:thank|thx|ty|cheer|bye|goodbye)(?: (?:you|so|very|much|a|lot|that|wa|helpful|great|,))*$/,
  ],
  ["hours", /\b(?:when|what time)\b.*\b(?:open|close|shut)\b/],
  ["admission", /\b(?:admission|(?:entry|entrance|gate) fee|at the gate)\b/],
  ["overview", /\b(?:there|show|site|venue) (?:a )?map\b|\bmap of the (?:show|ground|venue|fair)/],
];

const themeBy = (rules: [Theme, RegExp][], text: string) =>
  rules.find(([, rule]) => rule.test(text))?.[0];

export const themeByKeyword = (text: string) => themeBy(KEYWORDS, text);
export const themeByIdiom = (text: string) => themeBy(IDIOMS, text);
