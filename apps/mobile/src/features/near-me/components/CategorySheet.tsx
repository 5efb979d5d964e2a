import { categoriesOnSale } from "@antique-show/shared/nearby";
import { tagLabel } from "@antique-show/shared/words";
import type { Category } from "@antique-show/types";

import { Chip, Row, Sheet } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { CATEGORY_ICONS } from "@/shared/pictures/icons";

import { strings } from "../strings";

interface CategorySheetProps {
  chosen: Category | undefined;
  onChoose: (category: Category | undefined) => void;
  onClose: () => void;
}

export function CategorySheet({ chosen, onChoose, onClose }: CategorySheetProps) {
  const categories = categoriesOnSale(useGuide());
  return (
    <Sheet title={strings.filters.category} onClose={onClose}>
      <Row wrap>
        {[undefined, ...categories].map((category) => (
          <Chip
            key={category ?? "any"}
            label={category ? tagLabel(category) : strings.filters.anyCategory}
            icon={category && CATEGORY_ICONS[category]}
            selected={category === chosen}
            onPress={() => {
              onChoose(category);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
