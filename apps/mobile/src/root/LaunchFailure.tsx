import { reloadAppAsync } from "expo";
import type { FallbackProps } from "react-error-boundary";

import { Button, EmptyState, Screen, ScreenScroll } from "@/design-system";

import { strings } from "./strings";

// A browser lends the database's files to one tab only, and only on a secure page.
const KNOWN_CAUSES = [
  { sign: /NoModificationAllowed|Access Handle/i, words: strings.openElsewhere },
  { sign: /navigator\.storage not available/, words: strings.insecure },
];

/** Retrying restarts the app, because the web's database engine never recovers from a failed open. */
export function LaunchFailure({ error }: FallbackProps) {
  const words =
    KNOWN_CAUSES.find(({ sign }) => sign.test(String(error)))?.words ?? strings.launchFailed;
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState icon="alert-circle-outline" {...words}>
          <Button label={strings.retry} onPress={() => void reloadAppAsync()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
