import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { showToast } from "@/design-system";
import type { Work } from "@/services/database/database";
import { useServices } from "@/services/services";

import { strings } from "../strings";

const STORED = "stored";

export interface StoredQuery<T> {
  /** Unique in the app. */
  key: string;
  /** Resolves to null, never undefined, for "nothing". */
  read: Work<T>;
}

/** The live result of a database query, undefined until the first read. */
export function useStored<T, Selected = T>(
  { key, read }: StoredQuery<T>,
  select?: (stored: T) => Selected
): Selected | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [STORED, key],
    queryFn: () => database.read(read),
    select,
    staleTime: Infinity,
    throwOnError: (_, query) => query.state.data === undefined,
  }).data;
}

/**
 * Stores a change in one transaction and refreshes every `useStored`. A failure is shown to the
 * user and resolves to false.
 */
export function useWrite(): (change: Work<unknown>) => Promise<boolean> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (change) => {
      try {
        await database.write(change);
      } catch {
        showToast(strings.writeFailed, "danger");
        return false;
      }
      await queryClient.invalidateQueries({ queryKey: [STORED] });
      return true;
    },
    [database, queryClient]
  );
}
