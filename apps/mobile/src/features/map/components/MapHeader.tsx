import { type Layer, LAYERS } from "@antique-show/shared/clusters";

import { Chip, ChipStrip, TabHeader } from "@/design-system";

import type { Chips } from "../hooks/useMapFilter";
import { strings } from "../strings";

interface MapHeaderProps {
  chips: Chips;
  onChange: (chips: Chips) => void;
}

/** "Saved only" sits by the title, so that all five chips show at once on a phone. */
export function MapHeader({ chips: { layers, savedOnly }, onChange }: MapHeaderProps) {
  const toggle = (layer: Layer) =>
    layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer];
  return (
    <>
      <TabHeader
        title={strings.title}
        action={
          <Chip
            label={strings.savedOnly}
            icon={savedOnly ? "heart" : "heart-outline"}
            selected={savedOnly}
            onPress={() => onChange({ layers, savedOnly: !savedOnly })}
          />
        }
      />
      <ChipStrip>
        {LAYERS.map((layer) => (
          <Chip
            key={layer}
            label={strings.layers[layer]}
            selected={layers.includes(layer)}
            onPress={() => onChange({ savedOnly, layers: toggle(layer) })}
          />
        ))}
      </ChipStrip>
    </>
  );
}
