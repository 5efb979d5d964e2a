import { Screen, TabHeader } from "@/design-system";

export function MapScreen() {
  return <Screen header={<TabHeader title="Map" />} />;
}
