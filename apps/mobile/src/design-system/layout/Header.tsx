import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../primitives/IconButton";
import { Text } from "../primitives/Text";
import { strings } from "../strings";
import { GUTTER, space, TOUCH_TARGET } from "../theme/metrics";
import { Row } from "./Row";

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, action }: HeaderProps) {
  return (
    <Row spread wrap style={[styles.header, styles.tab]}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

/** The header of a screen that was pushed on another. */
export function BackHeader({ title, action }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Row style={[styles.header, styles.pushed]}>
      <IconButton icon="arrow-left" label={strings.back} onPress={() => navigation.goBack()} />
      <Text variant="heading" role="heading" centred style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingVertical: space.xs },
  tab: { alignContent: "center", paddingHorizontal: GUTTER },
  pushed: { paddingHorizontal: space.sm },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET },
});
