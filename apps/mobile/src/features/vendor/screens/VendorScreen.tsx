import { BackHeader, Screen } from "@/design-system";

export function VendorScreen() {
  return <Screen header={<BackHeader title="Vendor" />} />;
}
