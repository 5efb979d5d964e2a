import { tagLabel } from "@antique-show/shared/words";
import { COLOURS, SWATCHES, type Tags } from "@antique-show/types";
import type { ComponentProps } from "react";

import { Chip } from "@/design-system";

interface TagChipProps extends Omit<ComponentProps<typeof Chip>, "label" | "swatch"> {
  field: keyof Tags;
  tag: string;
}

export function TagChip({ field, tag, ...props }: TagChipProps) {
  const colour = field === "colours" ? COLOURS.find((word) => word === tag) : undefined;
  return <Chip label={tagLabel(tag)} swatch={colour && SWATCHES[colour]} {...props} />;
}
