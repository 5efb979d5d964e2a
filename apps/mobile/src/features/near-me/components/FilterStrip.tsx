import { tagLabel } from "@antique-show/shared/words";
import { memo, useState } from "react";

import { Chip, ChipStrip, useConfirm } from "@/design-system";
import { useTabNavigation } from "@/navigation/routes";

import type { Filters } from "../hooks/useFilters";
import { strings } from "../strings";
import { CategorySheet } from "./CategorySheet";

interface FilterStripProps extends Pick<Filters, "choices" | "choose"> {
  hasLook: boolean;
}

const SWITCHES = ["openNow", "saved", "notVisited"] as const;

export const FilterStrip = memo(function FilterStrip({
  choices,
  choose,
  hasLook,
}: FilterStripProps) {
  const navigation = useTabNavigation();
  const confirm = useConfirm();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  async function offerStyleMatch() {
    const { title, message, confirm: confirmLabel } = strings.needsLook;
    if (await confirm({ icon: "hanger", title, message, confirmLabel })) {
      navigation.navigate("DiscoverTab", {
        screen: "PhotoPicker",
        params: { mode: "style" },
        initial: false,
      });
    }
  }

  const outfitChip = (
    <Chip
      icon="hanger"
      label={strings.filters.matchesOutfit}
      selected={hasLook && choices.matchesOutfit === true}
      onPress={() =>
        hasLook ? choose({ matchesOutfit: !choices.matchesOutfit }) : void offerStyleMatch()
      }
    />
  );

  return (
    <>
      <ChipStrip>
        {hasLook && outfitChip}
        <Chip
          label={choices.category ? tagLabel(choices.category) : strings.filters.category}
          trailingIcon="chevron-down"
          selected={choices.category !== undefined}
          onPress={() => setIsChoosingCategory(true)}
        />
        {SWITCHES.map((name) => (
          <Chip
            key={name}
            label={strings.filters[name]}
            selected={choices[name] === true}
            onPress={() => choose({ [name]: !choices[name] })}
          />
        ))}
        {!hasLook && outfitChip}
      </ChipStrip>
      {isChoosingCategory && (
        <CategorySheet
          chosen={choices.category}
          onChoose={(category) => choose({ category })}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </>
  );
});
