import { strings as shared } from "@/shared/strings";

export const strings = {
  title: "Assistant",
  greeting: "What are you hunting for?",
  hint: "Ask about pieces, prices and venues. Answers come from the show guide.",
  starters: [
    "Farmhouse table under 2,000",
    "Somewhere to keep my plates",
    "A gift for my mother under 100",
    "Who sells Art Deco jewellery?",
    "Where can I get lunch?",
  ],
  field: "Message",
  placeholder: "Ask a question",
  send: "Send",
  thinking: "Looking through the guide…",
  failed: shared.aiFailed,
  earlier: "Show earlier messages",
  clear: "Clear chat",
  confirmClear: {
    title: "Clear this chat?",
    message: "Its messages are deleted from this device. Anything you saved stays in Saved.",
    confirmLabel: "Clear",
  },
};
