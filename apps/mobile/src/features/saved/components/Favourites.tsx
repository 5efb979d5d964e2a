import { useState } from "react";

import { Button, Section, Text } from "@/design-system";
import type { Favourite } from "@/shared/saved/favourites";

import { strings } from "../strings";
import { FavouriteRow } from "./FavouriteRow";

// These rows are the footer of the list that can be dragged, so nothing recycles them.
const PAGE = 20;

interface FavouritesProps {
  favourites: Favourite[];
}

export function Favourites({ favourites }: FavouritesProps) {
  const [shown, setShown] = useState(PAGE);
  const more = Math.min(PAGE, favourites.length - shown);
  return (
    <Section title={strings.favourites}>
      {favourites.length === 0 && <Text ink="soft">{strings.empty}</Text>}
      {favourites.slice(0, shown).map((favourite) => (
        <FavouriteRow key={favourite.id} favourite={favourite} />
      ))}
      {more > 0 && (
        <Button kind="grey" label={strings.showMore(more)} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
