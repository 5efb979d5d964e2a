import { formatDay } from "@antique-show/shared/hours";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  Card,
  Chip,
  ChipStrip,
  contentStyles,
  GUTTER,
  LinkRow,
  ListGap,
  Screen,
  Section,
  space,
  TabHeader,
  Text,
} from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { ShowHeading } from "@/shared/catalogue/ShowHeading";
import { useGuide } from "@/shared/catalogue/useGuide";
import { useShowTime } from "@/shared/hours/useShowTime";

import { GuideUpdate } from "../components/GuideUpdate";
import { Preferences } from "../components/Preferences";
import { VenueHoursRow } from "../components/VenueHoursRow";
import { strings } from "../strings";

export function InfoScreen({ navigation }: ScreenProps<"Info">) {
  const { show, venues } = useGuide();
  const today = useShowTime().date;
  const [chosen, setChosen] = useState<string>();
  // Days that have passed go last, so that today's chip is in view.
  const dates = useMemo(() => {
    const all = [...new Set(venues.flatMap(({ hours }) => hours.map(({ date }) => date)))].sort();
    return [...all.filter((date) => date >= today), ...all.filter((date) => date < today)];
  }, [venues, today]);
  const shown = dates.find((date) => date === chosen) ?? dates[0] ?? today;

  return (
    <Screen header={<TabHeader title={strings.title} />}>
      <FlashList
        data={venues}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentStyles.list}
        ItemSeparatorComponent={ListGap}
        renderItem={({ item }) => <VenueHoursRow venue={item} date={shown} />}
        ListHeaderComponent={
          <View style={styles.top}>
            <View style={styles.cards}>
              <Card>
                <ShowHeading variant="heading" />
                {show.notes !== "" && <Text ink="soft">{show.notes}</Text>}
              </Card>
              <GuideUpdate />
              <LinkRow
                icon="barn"
                title={strings.venues}
                caption={strings.venuesCaption}
                onPress={() => navigation.navigate("Venues")}
              />
            </View>
            <Section title={strings.settings}>
              <Preferences />
            </Section>
            <Section title={strings.hours}>
              <View style={styles.bleed}>
                <ChipStrip>
                  {dates.map((date) => (
                    <Chip
                      key={date}
                      label={date === today ? strings.today : formatDay(date)}
                      selected={date === shown}
                      onPress={() => setChosen(date)}
                    />
                  ))}
                </ChipStrip>
              </View>
            </Section>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xxl, paddingBottom: space.sm },
  cards: { gap: space.md },
  bleed: { marginHorizontal: -GUTTER },
});
