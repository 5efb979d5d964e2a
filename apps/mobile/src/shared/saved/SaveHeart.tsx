import { Heart, useConfirm } from "@/design-system";
import { useServices } from "@/services/services";

import { findListing } from "../catalogue/listing";
import { useGuide } from "../catalogue/useGuide";
import { useWrite } from "../storage/useStored";
import { strings } from "../strings";
import { addFavourite, removeFavourite } from "./favourites";
import { useFavourite } from "./useSaved";

interface SaveHeartProps {
  /** A venue, vendor or item. */
  id: string;
  name: string;
}

export function SaveHeart({ id, name }: SaveHeartProps) {
  const guide = useGuide();
  const { clock } = useServices();
  const favourite = useFavourite(id);
  const write = useWrite();
  const confirm = useConfirm();

  const mayDeleteNote = () =>
    confirm({
      icon: "note-text-outline",
      title: strings.removeNote.title,
      message: strings.removeNote.message(name),
      confirmLabel: strings.removeNote.confirm,
      destructive: true,
    });

  async function toggle() {
    if (favourite) {
      if (favourite.note.trim() === "" || (await mayDeleteNote())) {
        await write((db) => removeFavourite(db, id));
      }
      return;
    }
    const listing = findListing(guide, id);
    if (listing) {
      await write((db) => addFavourite(db, listing, clock.now()));
    }
  }

  return (
    <Heart
      filled={Boolean(favourite)}
      label={favourite ? strings.unsave(name) : strings.save(name)}
      onPress={() => void toggle()}
    />
  );
}
