import type { FallbackProps } from "react-error-boundary";

import { Button, EmptyState, Screen, ScreenScroll } from "@/design-system";

import { strings } from "./strings";

// In a browser, only one tab can hold the database's files.
const LOCKED = /NoModificationAllowed|Access Handle/i;

export function LaunchFailure({ error, resetErrorBoundary }: FallbackProps) {
  const words = LOCKED.test(String(error)) ? strings.openElsewhere : strings.launchFailed;
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState icon="alert-circle-outline" {...words}>
          <Button label={strings.retry} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
