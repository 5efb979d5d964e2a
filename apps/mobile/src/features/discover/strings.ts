import { counted } from "@antique-show/shared/words";

import { strings as shared } from "@/shared/strings";

export const strings = {
  fromPhoto: "Start from a photo",
  tools: {
    style: {
      title: "Style match",
      caption: "Jewellery, scarves and accessories that go with your outfit",
    },
    visual: { title: "Visual search", caption: "Find a piece like it" },
    room: { title: "Room match", caption: "Suit your room" },
  },
  search: shared.search,
  ask: shared.ask,
  askCaption: "Pieces, prices and venues",
  venues: "Venues",
  venuesCaption: (venues: number, vendors: number) =>
    `${counted(venues, "venue")}, ${counted(vendors, "vendor")}`,
};
