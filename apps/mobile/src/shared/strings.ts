import { counted } from "@antique-show/shared/words";

export const strings = {
  writeFailed: "Couldn't save that. Free some space on this device and try again.",
  aiFailed: "Couldn't analyse — try again",
  ask: "Ask the assistant",
  search: "Search vendors and items",
  needsConnection: "Needs connection",
  noSettingsPage: "Change this in your browser's settings for this site.",
  save: (name: string) => `Save ${name}`,
  unsave: (name: string) => `Unsave ${name}`,
  removeNote: {
    title: "Delete your note too?",
    message: (name: string) => `Removing the heart from ${name} deletes the note you wrote.`,
    confirm: "Remove",
  },
  addToMustVisit: (name: string) => `Add ${name} to Must-visit`,
  removeFromMustVisit: (name: string) => `Remove ${name} from Must-visit`,
  noLongerListed: "No longer listed",
  notInGuide: "This is not in the show guide now. Anything you saved is still in Saved.",
  show: {
    running: "The show is on",
    notRunning: "Show not running",
    fictional: "Sample show: all of it is fictional",
  },
  booth: (booth: string) => `Booth ${booth}`,
  venueCategories: { shopping: "Shopping", dining: "Dining", lodging: "Lodging" },
  essentialKinds: { restroom: "Restroom", atm: "ATM", food: "Food" },
  vendorCount: (count: number) => counted(count, "vendor"),
};
