import { SWATCHES } from "@antique-show/types";
import dayjs from "dayjs";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  Card,
  GUTTER,
  IconButton,
  Row,
  Section,
  space,
  Swatch,
  Text,
  Touchable,
  useConfirm,
  useIsCramped,
} from "@/design-system";
import { useTabNavigation } from "@/navigation/routes";
import { deleteLook, looksQuery, type StoredLook } from "@/shared/look/storedLooks";
import { useStored, useWrite } from "@/shared/storage/useStored";

import { useMatchStore } from "../stores/matchStore";
import { strings } from "../strings";

/** Past results, which reopen from their tags with no connection. Shows nothing while there are none. */
export function RecentLooks() {
  const looks = useStored(looksQuery);
  return looks?.length ? (
    <Section title={strings.recent.title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {looks.map((stored) => (
          <RecentLook key={stored.id} {...stored} />
        ))}
      </ScrollView>
    </Section>
  ) : null;
}

function RecentLook({ id, createdAt, look }: StoredLook) {
  const isCramped = useIsCramped();
  const navigation = useTabNavigation();
  const confirm = useConfirm();
  const write = useWrite();
  const name = strings.lookName(look);

  async function remove() {
    if (await confirm({ ...strings.recent.confirm, icon: "delete-outline", destructive: true })) {
      useMatchStore.setState({ latest: undefined });
      await write((db) => deleteLook(db, id));
    }
  }

  return (
    <Card flush style={isCramped ? styles.wideCard : styles.card}>
      <Touchable
        aria-label={name}
        style={styles.body}
        onPress={() => navigation.navigate("DiscoverTab", { screen: "Results", params: { id } })}
      >
        <Row gap="xs" style={styles.swatches}>
          {look.seen.colours.slice(0, 3).map((colour) => (
            <Swatch key={colour} colour={SWATCHES[colour]} size={28} />
          ))}
        </Row>
        <Text variant="label">{name}</Text>
        <Text variant="caption" ink="soft">
          {`${strings.modes[look.mode].subject} · ${dayjs(createdAt).format("ddd D MMM")}`}
        </Text>
      </Touchable>
      <View style={styles.delete}>
        <IconButton
          icon="close"
          ink="soft"
          label={strings.recent.delete(name)}
          onPress={() => void remove()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  cards: { gap: space.md, paddingHorizontal: GUTTER, paddingBottom: space.xs },
  card: { width: 200 },
  wideCard: { width: 260 },
  body: { flexGrow: 1, gap: space.xxs, padding: space.md },
  swatches: { height: 28, marginBottom: space.xs },
  delete: { position: "absolute", top: space.xs, right: 0 },
});
