import { type Layer, LAYERS } from "@antique-show/shared/clusters";

import { Chip, ChipStrip, type IconName } from "@/design-system";
import { KIND_ICONS } from "@/shared/map/kinds";

import type { Chips } from "../hooks/useMapFilter";
import { strings } from "../strings";

const ICONS: Record<Layer, IconName> = { ...KIND_ICONS, essentials: KIND_ICONS.restroom };

interface FilterChipsProps {
  chips: Chips;
  onChange: (chips: Chips) => void;
}

export function FilterChips({ chips, onChange }: FilterChipsProps) {
  const { layers, savedOnly } = chips;
  const toggle = (layer: Layer) =>
    layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer];
  return (
    <ChipStrip>
      {LAYERS.map((layer) => (
        <Chip
          key={layer}
          label={strings.layers[layer]}
          icon={ICONS[layer]}
          selected={layers.includes(layer)}
          onPress={() => onChange({ savedOnly, layers: toggle(layer) })}
        />
      ))}
      <Chip
        label={strings.savedOnly}
        icon="heart-outline"
        selected={savedOnly}
        onPress={() => onChange({ layers, savedOnly: !savedOnly })}
      />
    </ChipStrip>
  );
}
