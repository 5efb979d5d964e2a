import { type Filters, looseningsFor, type Surroundings } from "@antique-show/shared/matching";
import type { Look, Revision } from "@antique-show/shared/pairing";

import { Button, EmptyState } from "@/design-system";
import { useTabNavigation } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";

interface NoMatchesProps {
  look: Look;
  filters: Filters;
  surroundings: Surroundings;
  onFilter: (filters: Filters) => void;
  onRevise: (revision: Revision) => void;
}

export function NoMatches({ look, filters, surroundings, onFilter, onRevise }: NoMatchesProps) {
  const navigation = useTabNavigation();
  const offers = looseningsFor(useGuide(), look, filters, surroundings);
  return (
    <EmptyState icon="magnify" title={strings.results.none}>
      {offers.map((offer, at) => (
        <Button
          key={at}
          kind={at === 0 ? "filled" : "tinted"}
          size="small"
          label={strings.results.loosen(offer)}
          onPress={() => ("revision" in offer ? onRevise(offer.revision) : onFilter(offer.filters))}
        />
      ))}
      <Button
        kind="outlined"
        size="small"
        icon="creation-outline"
        label={strings.results.ask}
        onPress={() => navigation.navigate("DiscoverTab", { screen: "Assistant" })}
      />
    </EmptyState>
  );
}
