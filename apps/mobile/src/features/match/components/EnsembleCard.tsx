import {
  type Ensemble,
  type Surroundings,
  swapPiece,
  totalOf,
  venueIdsOf,
} from "@antique-show/shared/matching";
import { formatMoney } from "@antique-show/shared/money";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Row, showToast, space, Text, useIsCramped } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { mustVisitsQuery } from "@/shared/saved/mustVisits";
import { useAddToMustVisit } from "@/shared/saved/useSaved";
import { useStored } from "@/shared/storage/useStored";

import { strings } from "../strings";
import { EnsemblePiece } from "./EnsemblePiece";
import { Journey } from "./Journey";

const words = strings.ensemble;

function describeTotal(ensemble: Ensemble, currency: string): string {
  const { amount, unpriced } = totalOf(ensemble);
  if (unpriced === ensemble.length) {
    return words.ask;
  }
  const money = formatMoney(amount, currency);
  return unpriced > 0 ? words.marked(money, unpriced) : words.total(money);
}

interface EnsembleCardProps {
  /** Shown until she swaps a piece. Give the card a new key to start again. */
  suggested: Ensemble;
  surroundings: Surroundings;
}

export function EnsembleCard({ suggested, surroundings }: EnsembleCardProps) {
  const guide = useGuide();
  const isCramped = useIsCramped();
  const [swapped, setSwapped] = useState<Ensemble>();
  const ensemble = swapped ?? suggested;
  const vendors = ensemble.map(({ match }) => match.vendor);
  const stops = venueIdsOf(ensemble).flatMap(
    (id) => vendors.find(({ venueId }) => venueId === id) ?? []
  );

  const addToMustVisit = useAddToMustVisit();
  const isPlanned = useStored(mustVisitsQuery, (planned) =>
    vendors.every(({ id }) => planned.some(({ vendorId }) => vendorId === id))
  );
  async function plan() {
    if (await addToMustVisit(vendors.map(({ id }) => id))) {
      showToast(words.addedToast);
    }
  }

  return (
    <Card testID="complete-look" style={styles.card}>
      <Row spread wrap>
        <Text variant="subheading" role="heading" aria-level={2}>
          {words.title}
        </Text>
        <Text variant="figure" ink="brand">
          {describeTotal(ensemble, guide.show.currency)}
        </Text>
      </Row>
      <View style={[styles.pieces, !isCramped && styles.sideBySide]}>
        {ensemble.map((slot) => {
          const next = swapPiece(ensemble, slot);
          return (
            <View key={slot.category} style={!isCramped && styles.column}>
              <EnsemblePiece id={slot.match.id} onSwap={next && (() => setSwapped(next))} />
            </View>
          );
        })}
      </View>
      <View style={[styles.pieces, !isCramped && styles.footer]}>
        <View style={[styles.where, !isCramped && styles.column]}>
          {stops.map((stop) => (
            <Fragment key={stop.venueId}>
              <Text variant="caption">
                {(stops.length === 1 ? words.allAt : words.at)(guide.venueOf(stop).name)}
              </Text>
              <Journey venue={guide.venueOf(stop)} metres={surroundings.metresTo?.(stop)} />
            </Fragment>
          ))}
        </View>
        <Button
          size="small"
          kind={isPlanned ? "text" : "filled"}
          icon={isPlanned ? "check" : "flag-variant-plus-outline"}
          label={isPlanned ? words.added : words.add}
          aria-label={isPlanned ? words.addedToast : words.addLook}
          onPress={() => void plan()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  pieces: { gap: space.sm },
  sideBySide: { flexDirection: "row" },
  column: { flex: 1 },
  footer: { flexDirection: "row", alignItems: "center" },
  where: { gap: space.xs },
});
