import { strings as shared } from "@/shared/strings";

export const strings = {
  title: "Results",
  field: shared.search,
  clear: "Clear search",
  preparing: "Getting the guide ready…",
  prompt: "What are you looking for?",
  promptHint:
    "Try a piece, a style, a colour, a vendor's name or a booth number. It works offline.",
  scopes: { all: "All", items: "Items", vendors: "Vendors" },
  scope: (name: string, count: number) => `${name} (${count.toLocaleString("en-US")})`,
  nothing: "No matches",
  nothingHint: "Try fewer words, or describe it to the assistant.",
  ask: shared.ask,
};
