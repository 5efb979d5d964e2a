import { type Map as Libre, Marker } from "maplibre-gl";
import { useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";

import { boxOf, LAYERS, type MarkerProps } from "../../marker";
import { MarkerButton } from "../MarkerButton";

interface LibreMarkerProps extends MarkerProps {
  map: Libre;
}

export function LibreMarker({ map, marker, onPress }: LibreMarkerProps) {
  const { lat, lon, look } = marker;
  const { x, y } = boxOf(look);
  const [holder] = useState(() => {
    const element = document.createElement("div");
    element.style.zIndex = String(LAYERS[look.shape]);
    element.style.pointerEvents = "none";
    return new Marker({ element, anchor: "top-left" }).setLngLat([lon, lat]);
  });

  useLayoutEffect(() => {
    // The button inside has the role and the name.
    const element = holder.addTo(map).getElement();
    element.removeAttribute("role");
    element.removeAttribute("aria-label");
    return () => void holder.remove();
  }, [holder, map]);
  useLayoutEffect(
    () => void holder.setLngLat([lon, lat]).setOffset([-x, -y]),
    [holder, lat, lon, x, y]
  );

  return createPortal(<MarkerButton marker={marker} onPress={onPress} />, holder.getElement());
}
