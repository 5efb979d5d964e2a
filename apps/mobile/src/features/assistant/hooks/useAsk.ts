import { groundIds } from "@antique-show/shared/price-limit";
import { useMutation, useMutationState } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/services/services";
import { useGuide } from "@/shared/catalogue/useGuide";
import { useWrite } from "@/shared/storage/useStored";

import { addExchange, chatQuery, recentTurns } from "../stores/chat";
import { setDraft, useDraft } from "../stores/draft";

const mutationKey = ["ask"];

interface Asking {
  ask: (message: string) => void;
  /** The question that awaits its answer. */
  pending: string | undefined;
  hasFailed: boolean;
}

/** A question goes on while the visitor looks at another screen, and is here when she is back. */
export function useAsk(): Asking {
  const { api, clock, database } = useServices();
  const guide = useGuide();
  const write = useWrite();
  const { mutate } = useMutation({
    mutationKey,
    // Were an older outcome to outlast a newer one, it would show again.
    gcTime: Infinity,
    async mutationFn(message: string) {
      const question = { message, turns: recentTurns(await database.read(chatQuery.read)) };
      const { text, citedIds } = await api.ask(question);
      const answer = { text, citedIds: groundIds(guide, question, citedIds) };
      const isStored = await write((db) => addExchange(db, message, answer, clock.now()));
      if (isStored && useDraft.getState().text.trim() === message) {
        setDraft("");
      }
      AccessibilityInfo.announceForAccessibility(text);
    },
  });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  const pending = latest?.status === "pending" ? String(latest.variables) : undefined;
  return { ask: mutate, pending, hasFailed: latest?.status === "error" };
}
