import { Screen, TabHeader } from "@/design-system";

export function InfoScreen() {
  return <Screen header={<TabHeader title="Info" />} />;
}
