import { StyleSheet, View } from "react-native";

import { Button, EmptyState, GUTTER } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";

interface NoRowsProps {
  onClearFilters: () => void;
}

export function NoRows({ onClearFilters }: NoRowsProps) {
  const hasVendors = useGuide().vendors.length > 0;
  return (
    <View style={styles.page}>
      {hasVendors ? (
        <EmptyState
          icon="filter-off-outline"
          title={strings.filters.nonePass}
          message={strings.filters.nonePassAdvice}
        >
          <Button kind="outlined" label={strings.filters.clear} onPress={onClearFilters} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={strings.noVendors}
          message={strings.noVendorsAdvice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: GUTTER },
});
