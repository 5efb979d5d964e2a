import { BackHeader, Screen } from "@/design-system";

export function VenueScreen() {
  return <Screen header={<BackHeader title="Venue" />} />;
}
