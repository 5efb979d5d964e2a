import { Image } from "expo-image";
import { useEffect } from "react";

import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import { findListing } from "../catalogue/listing";
import { useGuide } from "../catalogue/useGuide";
import { pictureOf } from "./pictureOf";

/** Puts these listings' pictures on disk while there is signal. Pass a memoised list. */
export function usePrefetchPictures(ids: readonly string[]): void {
  const guide = useGuide();
  const { api, online } = useServices();
  const isOnline = useFlag(online);
  useEffect(() => {
    const urls = ids
      .flatMap((id) => findListing(guide, id) ?? [])
      .flatMap((listing) => api.pictureUrl(pictureOf(guide, listing)) ?? []);
    if (isOnline && urls.length > 0) {
      void Image.prefetch(urls, "disk");
    }
  }, [api, guide, ids, isOnline]);
}
