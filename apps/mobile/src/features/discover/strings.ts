export const strings = {
  running: "The show is on",
  notRunning: "Show not running",
  fictional: "Sample show: all of it is fictional",
  fromPhoto: "Start from a photo",
  tools: {
    style: {
      title: "Style match",
      caption: "Snap an outfit. Find the jewellery, scarves and accessories that go with it.",
    },
    visual: { title: "Visual search", caption: "Find a piece like it" },
    room: { title: "Room match", caption: "Suit your room" },
  },
  search: "Search vendors and items",
  ask: "Ask the assistant",
  askCaption: "Pieces, prices and venues",
  venues: "Venues",
  venuesCaption: (venues: number, vendors: string) => `${venues} venues, ${vendors}`,
};
