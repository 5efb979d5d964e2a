import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/services";

import { type Download, readCache, refreshCatalogue } from "./catalogueCache";

const RECHECK_AFTER_MS = 15 * 60 * 1000;

export interface CatalogueState {
  download: Download | undefined;
  isReadingCache: boolean;
  refresh: UseQueryResult<Download>;
}

/** Gives the cache at once, and checks the backend at launch, on reconnecting and on returning. */
export function useCatalogue(): CatalogueState {
  const services = useServices();
  const cache = useQuery({
    queryKey: ["catalogue", "cache"],
    queryFn: () => readCache(services.catalogueFiles),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const refresh = useQuery({
    queryKey: ["catalogue", "backend"],
    queryFn: ({ client, queryKey }) =>
      refreshCatalogue(services, client.getQueryData(queryKey) ?? cache.data ?? undefined),
    enabled: cache.isSuccess,
    staleTime: RECHECK_AFTER_MS,
    refetchOnMount: false,
    retryOnMount: false,
    refetchOnReconnect: true,
    structuralSharing: false,
  });
  return {
    download: refresh.data ?? cache.data ?? undefined,
    isReadingCache: cache.isPending,
    refresh,
  };
}
