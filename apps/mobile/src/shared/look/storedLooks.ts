import { type Look, METALS, OCCASIONS } from "@antique-show/shared/pairing";
import { readTags } from "@antique-show/types";
import { desc, eq, notInArray, sql } from "drizzle-orm";
import { z } from "zod";

import type { Db } from "@/services/database/database";
import { photoQueries } from "@/services/database/tables";

import type { StoredQuery } from "../storage/useStored";

const MOST_KEPT = 20;
const NEWEST_FIRST = [desc(photoQueries.createdAt), sql`rowid desc`];

const choicesSchema = z
  .object({ contrast: z.boolean(), metal: z.enum(METALS), occasion: z.enum(OCCASIONS) })
  .partial()
  .catch({});

export interface StoredLook {
  id: string;
  createdAt: number;
  look: Look;
}

/** Newest first. */
export const looksQuery: StoredQuery<StoredLook[]> = {
  key: "looks",
  async read(db) {
    const rows = await db
      .select()
      .from(photoQueries)
      .orderBy(...NEWEST_FIRST);
    return rows.map(({ id, createdAt, mode, seen, tags, choices }) => ({
      id,
      createdAt,
      look: {
        mode,
        seen: readTags(seen),
        query: readTags(tags),
        choices: choicesSchema.parse(choices),
      },
    }));
  },
};

/** Adds or updates a look, and forgets the oldest once there are too many. */
export async function storeLook(db: Db, { id, createdAt, look }: StoredLook): Promise<void> {
  const fields = { mode: look.mode, tags: look.query, seen: look.seen, choices: look.choices };
  await db
    .insert(photoQueries)
    .values({ id, createdAt, ...fields })
    .onConflictDoUpdate({ target: photoQueries.id, set: fields });
  const kept = db
    .select({ id: photoQueries.id })
    .from(photoQueries)
    .orderBy(...NEWEST_FIRST)
    .limit(MOST_KEPT);
  await db.delete(photoQueries).where(notInArray(photoQueries.id, kept));
}

export function deleteLook(db: Db, id: string) {
  return db.delete(photoQueries).where(eq(photoQueries.id, id));
}
