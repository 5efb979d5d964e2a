import { BackHeader, EmptyState, Screen, ScreenScroll } from "@/design-system";

import { strings } from "../strings";

interface NoLongerListedProps {
  title: string;
}

/** Stands in for a detail screen whose record is not in the catalogue. */
export function NoLongerListed({ title }: NoLongerListedProps) {
  return (
    <Screen header={<BackHeader title={title} />}>
      <ScreenScroll>
        <EmptyState
          icon="store-off-outline"
          title={strings.noLongerListed}
          message={strings.notInGuide}
        />
      </ScreenScroll>
    </Screen>
  );
}
