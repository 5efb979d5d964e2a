import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../primitives/Text";
import { space } from "../theme/metrics";
import { Row } from "./Row";

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
