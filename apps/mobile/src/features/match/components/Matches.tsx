import { ensembleFor, openingFilters, rankMatches } from "@antique-show/shared/matching";
import type { Revision } from "@antique-show/shared/pairing";
import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";

import { Button, GUTTER, Notice, space, Text } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";

import { useReviseLook } from "../hooks/useLook";
import { useSurroundings } from "../hooks/useSurroundings";
import type { OpenLook } from "../stores/matchStore";
import { strings } from "../strings";
import { EnsembleCard } from "./EnsembleCard";
import { FilterStrip } from "./FilterStrip";
import { LookingFor } from "./LookingFor";
import { MatchList } from "./MatchList";
import { NearbyNote } from "./NearbyNote";
import { NoMatches } from "./NoMatches";
import { SeenTags } from "./SeenTags";

interface MatchesProps {
  open: OpenLook;
  onRetake: () => void;
}

export function Matches({ open, onRetake }: MatchesProps) {
  const { look } = open;
  const guide = useGuide();
  const surroundings = useSurroundings();
  const reviseLook = useReviseLook(open);
  const [filters, setFilters] = useState(() => openingFilters(guide, look));
  const { budget, openNow, nearby } = filters;

  const matches = useMemo(
    () => rankMatches(guide, { ...look, filters, surroundings }),
    [guide, look, filters, surroundings]
  );
  const ensemble = useMemo(
    () =>
      look.mode === "style" &&
      ensembleFor(guide, { ...look, filters: { budget, openNow, nearby }, surroundings }),
    [guide, look, budget, openNow, nearby, surroundings]
  );
  const count = strings.results.count(matches.length);
  useEffect(() => AccessibilityInfo.announceForAccessibility(count), [count, look, filters]);

  function revise(revision: Revision) {
    const revised = reviseLook(revision).look;
    if (revised.query.categories.join() !== look.query.categories.join()) {
      setFilters({ ...filters, categories: openingFilters(guide, revised).categories });
    }
  }

  const advice = open.advice?.flatMap((doubt) => strings.advice.get(doubt) ?? []) ?? [];
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.block}>
        {advice.length > 0 && (
          <Notice tone="warning" icon="image-broken-variant" message={advice.join(" ")}>
            <Button kind="outlined" size="small" label={strings.anotherPhoto} onPress={onRetake} />
          </Notice>
        )}
        <SeenTags look={look} onRevise={revise} />
      </View>
      <LookingFor look={look} onRevise={revise} />
      {ensemble && (
        <View style={styles.block}>
          <EnsembleCard
            key={JSON.stringify([guide.catalogueVersion, look.query, budget, openNow, nearby])}
            suggested={ensemble}
            surroundings={surroundings}
          />
        </View>
      )}
      <FilterStrip look={look} filters={filters} onChange={setFilters} />
      <View style={styles.block}>
        {nearby && <NearbyNote />}
        <MatchList matches={matches} look={look} surroundings={surroundings} />
        {matches.length > 0 ? (
          <Text variant="caption" ink="soft" centred>
            {count}
          </Text>
        ) : (
          <NoMatches
            look={look}
            filters={filters}
            surroundings={surroundings}
            onFilter={setFilters}
            onRevise={revise}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingBottom: GUTTER },
  block: { gap: space.md, paddingHorizontal: GUTTER },
});
