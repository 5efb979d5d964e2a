import type { Vendor } from "@antique-show/types";

import { IconButton } from "@/design-system";

import { strings } from "../strings";
import { useMustVisit } from "./useSaved";

interface MustVisitButtonProps {
  vendor: Vendor;
}

export function MustVisitButton({ vendor }: MustVisitButtonProps) {
  const { isOnList, toggle } = useMustVisit(vendor.id);
  return (
    <IconButton
      icon={isOnList ? "flag-variant" : "flag-variant-plus-outline"}
      ink={isOnList ? "brand" : "soft"}
      label={(isOnList ? strings.removeFromMustVisit : strings.addToMustVisit)(vendor.name)}
      onPress={toggle}
    />
  );
}
