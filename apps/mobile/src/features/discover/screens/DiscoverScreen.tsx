import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Entrance, LinkRow, Screen, ScreenScroll, Section, space } from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { ShowHeading } from "@/shared/catalogue/ShowHeading";
import { useGuide } from "@/shared/catalogue/useGuide";

import { PhotoTools } from "../components/PhotoTools";
import { SearchBox } from "../components/SearchBox";
import { strings } from "../strings";

interface DiscoverScreenProps extends ScreenProps<"Discover"> {
  /** Earlier photo searches. */
  recent: ReactNode;
}

export function DiscoverScreen({ navigation, recent }: DiscoverScreenProps) {
  const { venues, vendors } = useGuide();
  return (
    <Screen>
      <ScreenScroll>
        <Entrance style={styles.top}>
          <ShowHeading variant="display" />
          <SearchBox onPress={() => navigation.navigate("Search")} />
        </Entrance>
        <Entrance order={1}>
          <Section title={strings.fromPhoto}>
            <PhotoTools onOpen={(mode) => navigation.navigate("PhotoPicker", { mode })} />
          </Section>
        </Entrance>
        {recent}
        <Entrance order={2} style={styles.links}>
          <LinkRow
            icon="creation-outline"
            title={strings.ask}
            caption={strings.askCaption}
            onPress={() => navigation.navigate("Assistant")}
          />
          <LinkRow
            icon="barn"
            title={strings.venues}
            caption={strings.venuesCaption(venues.length, vendors.length)}
            onPress={() => navigation.navigate("Venues")}
          />
        </Entrance>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg, paddingTop: space.md },
  links: { gap: space.md },
});
