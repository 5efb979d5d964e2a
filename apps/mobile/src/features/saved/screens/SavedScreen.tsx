import { StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import {
  Button,
  Card,
  contentStyles,
  EmptyState,
  Screen,
  Section,
  space,
  TabHeader,
  Text,
} from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { AlertsToggle } from "@/shared/alerts/AlertsToggle";
import { favouritesQuery } from "@/shared/saved/favourites";
import { useStored } from "@/shared/storage/useStored";

import { Favourites } from "../components/Favourites";
import { MustVisitRow } from "../components/MustVisitRow";
import { useMustVisitOrder } from "../hooks/useMustVisitOrder";
import { strings } from "../strings";

const LIFTED = { opacity: 0.9 };

export function SavedScreen({ navigation }: ScreenProps<"Saved">) {
  const favourites = useStored(favouritesQuery);
  const { entries, move } = useMustVisitOrder();
  const header = <TabHeader title={strings.title} />;
  if (!favourites || !entries) {
    return <Screen header={header} />;
  }
  const count = entries.length;
  const visited = entries.filter((entry) => entry.visited).length;
  const isEmpty = count === 0 && favourites.length === 0;

  const top = (
    <View style={styles.top}>
      <Card>
        <AlertsToggle />
      </Card>
      {!isEmpty && (
        <Section
          title={strings.mustVisit}
          action={count > 0 && <Text ink="soft">{strings.progress(visited, count)}</Text>}
        >
          {count === 0 && <Text ink="soft">{strings.noMustVisits}</Text>}
        </Section>
      )}
    </View>
  );
  const bottom = isEmpty ? (
    <EmptyState icon="heart-outline" title={strings.empty} message={strings.emptyMessage}>
      <Button label={strings.browse} onPress={() => navigation.navigate("Venues")} />
    </EmptyState>
  ) : (
    <Favourites favourites={favourites} />
  );

  return (
    <Screen header={header}>
      <ReorderableList
        data={entries}
        keyExtractor={({ id }) => id}
        cellAnimations={LIFTED}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={top}
        ListFooterComponent={bottom}
        ListFooterComponentStyle={styles.bottom}
        renderItem={({ item, index }) => (
          <MustVisitRow entry={item} index={index} count={count} onMove={(to) => move(index, to)} />
        )}
        onReorder={({ from, to }) => move(from, to)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xxl, paddingBottom: space.md },
  bottom: { paddingTop: space.md },
});
