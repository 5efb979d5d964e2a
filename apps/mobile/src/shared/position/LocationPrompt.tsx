import type { PropsWithChildren } from "react";
import { ActivityIndicator } from "react-native";

import { Button, EmptyState, Notice, Row, useColours } from "@/design-system";

import { useLocationAdvice } from "./useLocationAdvice";
import type { Position } from "./usePosition";

interface LocationPromptProps extends PropsWithChildren {
  status: Position["status"];
  /** A strip to set beside other content, in place of a whole page. */
  compact?: boolean;
}

/** Says why there is no position and offers the way out. Its children are further ways out. */
export function LocationPrompt({ status, compact, children }: LocationPromptProps) {
  const advice = useLocationAdvice();
  const { brand } = useColours();
  if (status === "located" || status === "checking") {
    return null;
  }
  const { icon, title, message, remedies } = advice[status];
  const buttons = remedies.map((remedy, place) => (
    <Button
      key={remedy.label}
      {...remedy}
      kind={place === 0 ? "filled" : "outlined"}
      size={compact ? "small" : "regular"}
    />
  ));
  return compact ? (
    <Notice icon={icon} message={title}>
      <Row wrap>
        {buttons}
        {children}
      </Row>
    </Notice>
  ) : (
    <EmptyState icon={icon} title={title} message={message}>
      {status === "waiting" && <ActivityIndicator aria-hidden size="large" color={brand} />}
      {buttons}
      {children}
    </EmptyState>
  );
}
