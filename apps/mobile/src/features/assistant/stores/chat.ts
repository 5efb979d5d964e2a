import { type Answer, MAX_TURN_LENGTH, MAX_TURNS, type Turn } from "@antique-show/types";
import { sql } from "drizzle-orm";
import { v4 as uuid } from "uuid";

import type { Db } from "@/services/database/database";
import { chatMessages } from "@/services/database/tables";
import type { StoredQuery } from "@/shared/storage/useStored";

export type ChatMessage = typeof chatMessages.$inferSelect;

export const chatQuery: StoredQuery<ChatMessage[]> = {
  key: "chat",
  // In the order written, which holds even if the phone's clock is put back.
  read: (db) =>
    db
      .select()
      .from(chatMessages)
      .orderBy(sql`rowid`),
};

/** A question is stored only with its answer, so the history never has one left hanging. */
export function addExchange(db: Db, question: string, answer: Answer, createdAt: number) {
  return db.insert(chatMessages).values([
    { id: uuid(), role: "user", text: question, citedIds: [], createdAt },
    { id: uuid(), role: "assistant", ...answer, createdAt },
  ]);
}

export const clearChat = (db: Db) => db.delete(chatMessages);

export function recentTurns(messages: readonly ChatMessage[]): Turn[] {
  return messages
    .slice(-MAX_TURNS)
    .map(({ role, text }) => ({ role, text: text.slice(0, MAX_TURN_LENGTH) }));
}
