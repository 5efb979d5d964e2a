import { formatNextOpening, formatOpenState, type OpenState } from "@antique-show/shared/hours";
import type { NearbyVendor } from "@antique-show/shared/nearby";
import { tagLabel } from "@antique-show/shared/words";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  Badge,
  Card,
  Row,
  space,
  Text,
  TOUCH_TARGET,
  Touchable,
  useIsCramped,
} from "@/design-system";
import { useAppNavigation } from "@/navigation/routes";
import { describePlace } from "@/shared/catalogue/listing";
import { OPEN_TONES } from "@/shared/hours/OpenBadge";
import { describeLeg, type Precision } from "@/shared/position/describeLeg";

import { strings } from "../strings";
import { RowActions } from "./RowActions";
import { Signpost } from "./Signpost";

interface NearbyRowProps {
  row: NearbyVendor;
  precision: Precision;
  matchCount: number;
  isVisited: boolean;
}

/** Only hours that would change her plans earn a place on the row. */
function describeHours(open: OpenState): string | undefined {
  if (open.kind === "open" || open.kind === "noHours") {
    return undefined;
  }
  return "next" in open && open.next ? formatNextOpening(open.next) : formatOpenState(open);
}

export const NearbyRow = memo(function NearbyRow({
  row,
  precision,
  matchCount,
  isVisited,
}: NearbyRowProps) {
  const { vendor, venue, open } = row;
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const words = describeLeg(row, precision);
  const place = describePlace(venue.name, vendor.booth);
  const specialties = [...vendor.styleTags, ...vendor.categories].map(tagLabel).join(", ");
  const hours = describeHours(open);
  const sentence = [
    vendor.name,
    words.spoken,
    place.replaceAll(" · ", ", "),
    hours,
    matchCount > 0 && strings.matches(matchCount),
    isVisited && strings.visited,
    specialties,
  ].filter(Boolean);
  const hasBadges = hours !== undefined || matchCount > 0 || isVisited;

  return (
    <Card flush testID={`nearby-${vendor.id}`}>
      <Touchable
        aria-label={sentence.join(", ")}
        style={styles.row}
        onPress={() => navigation.navigate("Vendor", { id: vendor.id })}
      >
        <View style={[styles.top, !isCramped && styles.sideBySide]}>
          <Signpost words={words} />
          <View style={[styles.details, !isCramped && styles.beside]}>
            <Text variant="subheading">{vendor.name}</Text>
            <Text>{place}</Text>
            <View style={!hasBadges && styles.besideActions}>
              <Text variant="caption" ink="soft" numberOfLines={2}>
                {specialties}
              </Text>
            </View>
          </View>
        </View>
        {hasBadges && (
          <Row wrap gap="xs" style={styles.badges}>
            {hours && <Badge label={hours} tone={OPEN_TONES[open.kind]} />}
            {matchCount > 0 && (
              <Badge icon="hanger" label={strings.matchesShort(matchCount)} tone="accent" />
            )}
            {isVisited && <Badge icon="check" label={strings.visited} />}
          </Row>
        )}
      </Touchable>
      <RowActions vendor={vendor} />
    </Card>
  );
});

const ACTIONS_WIDTH = TOUCH_TARGET * 2 - space.sm;

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm + space.xxs },
  top: { gap: space.xs },
  sideBySide: { flexDirection: "row", gap: space.md },
  details: { gap: space.xxs },
  beside: { flex: 1, paddingTop: space.xxs },
  besideActions: { minHeight: 26, justifyContent: "center", paddingRight: ACTIONS_WIDTH },
  badges: { paddingRight: ACTIONS_WIDTH },
});
