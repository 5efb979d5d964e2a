import { useNavigationState } from "@react-navigation/native";
import type { FallbackProps } from "react-error-boundary";

import { BackHeader, Button, EmptyState, Screen, ScreenScroll } from "@/design-system";

import { strings } from "./strings";

export function ScreenCrash({ resetErrorBoundary }: FallbackProps) {
  const isPushed = useNavigationState((state) => state.index > 0);
  return (
    <Screen header={isPushed && <BackHeader title={strings.crash.header} />}>
      <ScreenScroll>
        <EmptyState
          icon="alert-circle-outline"
          title={strings.crash.title}
          message={strings.crash.message}
        >
          <Button label={strings.crash.retry} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
