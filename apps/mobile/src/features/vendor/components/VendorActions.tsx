import type { Vendor } from "@antique-show/types";
import { StyleSheet } from "react-native";

import { Button, Row, space } from "@/design-system";
import { useOpenMap } from "@/navigation/routes";
import { useMustVisit } from "@/shared/saved/useSaved";

import { strings } from "../strings";

interface VendorActionsProps {
  vendor: Vendor;
}

export function VendorActions({ vendor }: VendorActionsProps) {
  const openMap = useOpenMap();
  const { isOnList, toggle } = useMustVisit(vendor.id);
  return (
    <Row wrap gap="md" style={styles.actions}>
      <Button
        kind={isOnList ? "tinted" : "outlined"}
        icon={isOnList ? "flag-variant" : "flag-variant-plus-outline"}
        label={isOnList ? strings.onMustVisit : strings.mustVisit}
        aria-label={isOnList ? strings.removeFromMustVisit : strings.addToMustVisit}
        style={styles.action}
        onPress={toggle}
      />
      <Button
        icon="navigation-variant-outline"
        label={strings.navigate}
        style={styles.action}
        onPress={() => openMap({ to: vendor.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: space.sm }, action: { flexGrow: 1 } });
