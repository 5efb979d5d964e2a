import type { Loosening } from "@antique-show/shared/matching";
import type { Choices, Look, Occasion } from "@antique-show/shared/pairing";
import { capitalised, counted, listOf } from "@antique-show/shared/words";
import type { PhotoAdvice, Tags } from "@antique-show/types";

import { strings as shared } from "@/shared/strings";

const FIELDS: Record<keyof Tags, string> = {
  style: "Style",
  colours: "Colours",
  materials: "Materials",
  categories: "Category",
};

const ADVICE: Record<PhotoAdvice, string> = {
  "no-outfit": "We can't see an outfit in this photo. Try one that shows the clothes.",
  dark: "This photo is very dark, so its colours may be off. Check the tags, or find more light.",
  blurred: "This photo is blurred, so details may be missed. Check the tags, or hold steadier.",
};

const OCCASIONS: Record<Occasion, string> = {
  day: "Daytime",
  work: "Work",
  party: "Party",
  wedding: "Wedding",
};

const WITHOUT_FILTER = {
  categories: "Show every category",
  budget: "Remove the budget",
  openNow: "Include closed booths",
  nearby: "Look further away",
};

const WITHOUT_CHOICE: Record<keyof Choices, string> = {
  contrast: "Match colours instead",
  metal: "Try the other metal",
  occasion: "Drop the occasion",
};

const matches = (count: number) => counted(count, "match", "matches");

function loosen(change: Loosening): string {
  switch (change.drop) {
    case "filter":
      return WITHOUT_FILTER[change.name];
    case "filters":
      return "Clear the filters";
    case "choice":
      return WITHOUT_CHOICE[change.name];
    case "tag":
      return `Leave out ${listOf([change.name])}`;
  }
}

export const strings = {
  modes: {
    style: {
      name: "Style match",
      title: "What are you wearing?",
      promise: "We'll find the jewellery, scarves and accessories at the show that go with it.",
      tip: "A mirror selfie, or the clothes laid on a bed. Daylight shows colours best.",
      working: "Reading your outfit…",
      subject: "Outfit",
    },
    room: {
      name: "Room match",
      title: "Show us the room",
      promise: "We'll read its colours and style, and find antiques that would be at home in it.",
      tip: "Stand in the doorway and take in the furniture, with the lights on.",
      working: "Reading your room…",
      subject: "Room",
    },
    visual: {
      name: "Visual search",
      title: "Seen something you love?",
      promise: "We'll find pieces like it at the show, and the booths that have them.",
      tip: "One piece, filling the frame. A screenshot works too.",
      working: "Reading your photo…",
      subject: "Piece",
    },
  },
  picker: {
    camera: "Take photo",
    library: "Choose from library",
    privacy: "Your photo is read once and never kept. Only its tags stay, on this device.",
    denied: "Allow camera/photos in Settings",
    openSettings: "Open Settings",
    unreadable: "Couldn't open that photo. Choose another, or save it as a JPEG first.",
    failed: shared.aiFailed,
    retry: "Try again",
    slow: "The signal is slow. Still trying…",
    cancel: "Cancel",
    yourPhoto: "Your photo",
  },
  advice: new Map<string, string>(Object.entries(ADVICE)),
  noOutfit: {
    title: "We can't see an outfit in this photo",
    message: "Try one that shows the clothes, worn or laid on a bed.",
    insist: "Show matches anyway",
  },
  anotherPhoto: "Try another photo",
  newPhoto: "New photo",
  tags: {
    fields: FIELDS,
    hint: "What we saw. Tap a tag to correct it.",
    add: "Add a tag",
    change: {
      style: "Change the style",
      colours: "Change the colour",
      materials: "Change the material",
      categories: "Change the category",
    },
    remove: (tag: string) => `Remove ${listOf([tag])}`,
  },
  /** "Western in black", or for one piece "Farmhouse tables". */
  lookName({ seen, mode }: Look) {
    const first = (tags: string[]) => listOf(tags.slice(0, 1));
    const [rest, joint] = mode === "visual" ? [seen.categories, " "] : [seen.colours, " in "];
    return capitalised([first(seen.style), first(rest)].filter(Boolean).join(joint) || "no tags");
  },
  lookingFor: "Looking for",
  /** "western and bohemian jewellery and scarves in black and silver" */
  describeQuery: ({ style, categories, colours }: Tags) =>
    [listOf(style), listOf(categories) || "pieces", colours.length > 0 && `in ${listOf(colours)}`]
      .filter(Boolean)
      .join(" "),
  choices: {
    colours: "Colours",
    match: "Match",
    contrast: "Contrast",
    metal: "Metal",
    occasion: "Occasion",
    anyOccasion: "Any occasion",
    occasions: OCCASIONS,
  },
  filters: {
    budget: "Budget",
    budgetTitle: "Budget for each piece",
    anyPrice: "Any price",
    upTo: (amount: string) => `Up to ${amount}`,
    openNow: "Open now",
    nearby: "Nearby",
    within: (distance: string) => `Within ${distance}`,
  },
  results: {
    count: matches,
    percent: (percent: number) => `${percent}% match`,
    walk: (minutes: number) => `${minutes} min walk`,
    none: "No close matches — try another photo or ask the assistant",
    ask: shared.ask,
    loosen: (change: Loosening) => `${loosen(change)} (${matches(change.rows)})`,
    title: "Results",
    gone: "This look is no longer here",
    goneWhy: "It was deleted, or it was made on another device.",
  },
  ensemble: {
    title: "Complete the look",
    total: (amount: string) => `${amount} total`,
    marked: (amount: string, unpriced: number) => `${amount} + ${unpriced} unpriced`,
    ask: "Ask for prices",
    allAt: (venue: string) => `All at ${venue}`,
    at: (venue: string) => `At ${venue}`,
    swap: (name: string) => `Swap ${name}`,
    add: "Must-visit",
    addLook: "Add the look to Must-visit",
    added: "Added",
    addedToast: "The look's vendors are on your Must-visit list",
  },
  recent: {
    title: "Recent looks",
    delete: (name: string) => `Delete ${name}`,
    confirm: {
      title: "Delete this look?",
      message: "Pieces that you saved from it stay in Saved.",
      confirmLabel: "Delete",
    },
  },
};
