import type { PropsWithChildren } from "react";

import { Button, EmptyState, Screen, ScreenScroll, Spinner } from "@/design-system";
import { useCatalogue } from "@/shared/catalogue/useCatalogue";
import { GuideContext } from "@/shared/catalogue/useGuide";

import { strings } from "./strings";

/** Shows the app as soon as there is a catalogue, cached or downloaded. */
export function CatalogueGate({ children }: PropsWithChildren) {
  const { download, isReadingCache, refresh } = useCatalogue();
  if (download) {
    return <GuideContext value={download.guide}>{children}</GuideContext>;
  }
  if (isReadingCache) {
    return null;
  }
  return (
    <Screen>
      <ScreenScroll>
        {refresh.errorUpdateCount === 0 ? (
          <Spinner label={strings.downloading} />
        ) : (
          <EmptyState icon="cloud-download-outline" {...strings.noCatalogue}>
            <Button
              label={strings.retry}
              busy={refresh.isFetching}
              onPress={() => void refresh.refetch()}
            />
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
