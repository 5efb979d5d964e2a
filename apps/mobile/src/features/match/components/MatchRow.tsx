import { percentOf, strengthOf } from "@antique-show/shared/matching";
import type { Venue } from "@antique-show/types";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import { Badge, Icon, Row, space, Text, themedStyles } from "@/design-system";
import { ListingRow } from "@/shared/rows/ListingRow";

import { strings } from "../strings";
import { Journey } from "./Journey";

const PICTURE_SIZES = { narrow: 80, wide: 100 };
const WIDE_FROM = 375;

interface MatchRowProps {
  id: string;
  score: number;
  reason: string;
  photoUrl: string | undefined;
  venue: Venue;
  metres: number | undefined;
}

export const MatchRow = memo(function MatchRow(props: MatchRowProps) {
  const { id, score, reason, photoUrl, ...journey } = props;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <ListingRow
      id={id}
      testID={`result-${id}`}
      photoUrl={photoUrl}
      pictureSize={width < WIDE_FROM ? PICTURE_SIZES.narrow : PICTURE_SIZES.wide}
      lead={
        <Row wrap gap="xs">
          <Badge tone="accent" label={strings.results.percent(percentOf(score))} />
          <Text variant="badge" ink="accent">
            {strengthOf(score)}
          </Text>
        </Row>
      }
    >
      <Journey {...journey} />
      <View style={styles.reason}>
        <Icon name="creation-outline" size={16} ink="accent" />
        <Text variant="caption" ink="soft">
          {reason}
        </Text>
      </View>
    </ListingRow>
  );
});

const useStyles = themedStyles((colours) => ({
  reason: {
    flexDirection: "row",
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
