import type { Vendor } from "@antique-show/types";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/design-system";
import { MustVisitButton } from "@/shared/saved/MustVisitButton";
import { SaveHeart } from "@/shared/saved/SaveHeart";

interface RowActionsProps {
  vendor: Vendor;
}

/** Lies over the row's corner and not inside it, where a screen reader could not reach it. */
export const RowActions = memo(function RowActions({ vendor }: RowActionsProps) {
  return (
    <View style={styles.actions}>
      <MustVisitButton vendor={vendor} />
      <SaveHeart id={vendor.id} name={vendor.name} />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { position: "absolute", right: space.xs, bottom: 0, flexDirection: "row" },
});
