import { skipToken, useQuery } from "@tanstack/react-query";
import type { StyleSpecification } from "maplibre-gl";
import { useMemo } from "react";

import { useColours } from "@/design-system";

import { useGuide } from "../../../catalogue/useGuide";
import type { EngineProps } from "../engine";
import { plainStyle, withRoute } from "./style";

const STYLE_URL = process.env.EXPO_PUBLIC_MAP_STYLE_URL;

async function fetchStyle(url: string): Promise<StyleSpecification> {
  const style = (await (await fetch(url)).json()) as Partial<StyleSpecification>;
  if (style.version !== 8 || !style.sources || !style.layers) {
    throw new Error(`${url} is not a MapLibre style`);
  }
  return style as StyleSpecification;
}

/** The operator's style if there is one and it has arrived, else the plain ground. */
export function useMapStyle(route: EngineProps["route"]): StyleSpecification {
  const colours = useColours();
  const guide = useGuide();
  const plain = useMemo(() => plainStyle(guide, colours), [guide, colours]);
  const base =
    useQuery({
      queryKey: ["mapStyle"],
      queryFn: STYLE_URL ? () => fetchStyle(STYLE_URL) : skipToken,
      staleTime: Infinity,
      refetchOnReconnect: true,
    }).data ?? plain;
  return useMemo(() => withRoute(base, route, colours), [base, route, colours]);
}
