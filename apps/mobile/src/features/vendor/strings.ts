import { counted } from "@antique-show/shared/words";

export const strings = {
  title: "Vendor",
  mustVisit: "Must-visit",
  onMustVisit: "On Must-visit",
  addToMustVisit: "Add to Must-visit",
  removeFromMustVisit: "Remove from Must-visit",
  navigate: "Navigate",
  priceRange: "Price range",
  note: "Your note",
  notePlaceholder: "A price, a size, what to come back for",
  noteHint: "Kept on this device only",
  noteRoom: (left: number) => `${left} characters left`,
  noteNotSaved: "This note isn't saved yet. Free some space, then type again.",
  pieces: (count: number) => counted(count, "piece"),
  noPieces: "No pieces are listed. Visit the booth to see what is in.",
  enlarge: (name: string) => `Show ${name} full screen`,
  boothPhoto: (index: number, name: string) => `photo ${index + 1} of ${name}`,
  showDealer: "Tap to show the dealer",
  close: "Close",
};
