import type { Filters } from "@antique-show/shared/matching";
import { formatMoney } from "@antique-show/shared/money";
import type { Look } from "@antique-show/shared/pairing";
import { tagLabel } from "@antique-show/shared/words";
import { type Category, STYLE_MATCH_CATEGORIES } from "@antique-show/types";

import { Chip, ChipStrip } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";
import { MenuChip } from "./MenuChip";

const words = strings.filters;
const WEARABLE_BUDGETS = [25, 50, 75, 100, 150, 250, 500, 1000];
const OTHER_BUDGETS = [50, 100, 250, 500, 1000, 2000, 5000];

interface FilterStripProps {
  look: Look;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterStrip({ look: { mode, query }, filters, onChange }: FilterStripProps) {
  const { currency } = useGuide().show;
  const chosen = filters.categories ?? [];
  const toggle = (category: Category) => {
    const others = chosen.filter((other) => other !== category);
    const categories = others.length < chosen.length ? others : [...chosen, category];
    onChange({ ...filters, categories: categories.length > 0 ? categories : undefined });
  };
  return (
    <ChipStrip>
      {(mode === "style" ? STYLE_MATCH_CATEGORIES : query.categories).map((category) => (
        <Chip
          key={category}
          label={tagLabel(category)}
          selected={chosen.includes(category)}
          trailingIcon={chosen.includes(category) ? "close" : undefined}
          onPress={() => toggle(category)}
        />
      ))}
      <MenuChip
        label={words.budget}
        title={words.budgetTitle}
        anyLabel={words.anyPrice}
        options={(mode === "style" ? WEARABLE_BUDGETS : OTHER_BUDGETS).map((value) => ({
          value,
          label: words.upTo(formatMoney(value, currency)),
        }))}
        value={filters.budget}
        onChange={(budget) => onChange({ ...filters, budget })}
      />
      {(["openNow", "nearby"] as const).map((name) => (
        <Chip
          key={name}
          label={words[name]}
          selected={filters[name] ?? false}
          onPress={() => onChange({ ...filters, [name]: filters[name] ? undefined : true })}
        />
      ))}
    </ChipStrip>
  );
}
