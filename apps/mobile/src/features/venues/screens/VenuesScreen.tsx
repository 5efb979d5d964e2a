import { BackHeader, Screen } from "@/design-system";

export function VenuesScreen() {
  return <Screen header={<BackHeader title="Venues" />} />;
}
