import { memo, useState } from "react";

import { Button, Chip, ChipStrip, EmptyState, ScreenScroll, Spinner } from "@/design-system";
import { useAppNavigation } from "@/navigation/routes";

import { type Found, useSearch } from "../hooks/useSearch";
import { strings } from "../strings";
import { HitList } from "./HitList";

const SCOPES = ["all", "items", "vendors"] as const;

interface SearchResultsProps {
  text: string;
}

export const SearchResults = memo(function SearchResults({ text }: SearchResultsProps) {
  const navigation = useAppNavigation();
  const found = useSearch(text);
  const [chosen, setChosen] = useState<keyof Found>("all");

  if (text.trim() === "") {
    return (
      <ScreenScroll>
        <EmptyState icon="magnify" title={strings.prompt} message={strings.promptHint} />
      </ScreenScroll>
    );
  }
  if (!found) {
    return <Spinner label={strings.preparing} />;
  }
  if (found.all.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState icon="magnify-close" title={strings.nothing} message={strings.nothingHint}>
          <Button
            label={strings.ask}
            onPress={() => navigation.navigate("DiscoverTab", { screen: "Assistant" })}
          />
        </EmptyState>
      </ScreenScroll>
    );
  }
  const scopes = found.items.length > 0 && found.vendors.length > 0 ? SCOPES : SCOPES.slice(0, 1);
  const scope = scopes.includes(chosen) ? chosen : "all";
  return (
    <>
      <ChipStrip>
        {scopes.map((one) => (
          <Chip
            key={one}
            label={strings.scope(strings.scopes[one], found[one].length)}
            selected={one === scope}
            onPress={() => setChosen(one)}
          />
        ))}
      </ChipStrip>
      <HitList hits={found[scope]} />
    </>
  );
});
