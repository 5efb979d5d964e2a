import { loadSearchIndex, type SearchHit, type SearchIndex } from "@antique-show/shared/search";
import { useEffect, useMemo, useState } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";

export type Found = Record<"all" | "items" | "vendors", SearchHit[]>;

/** Undefined until the index is built. After a refresh, the old index serves until the new one is. */
export function useSearch(text: string): Found | undefined {
  const guide = useGuide();
  const [index, setIndex] = useState<SearchIndex>();

  useEffect(() => {
    let isCurrent = true;
    void loadSearchIndex(guide).then((built) => isCurrent && setIndex(built));
    return () => {
      isCurrent = false;
    };
  }, [guide]);

  return useMemo(() => {
    const all = index?.search(text);
    return (
      all && {
        all,
        items: all.filter(({ item }) => item),
        vendors: all.filter(({ item }) => !item),
      }
    );
  }, [index, text]);
}
