import { Screen, TabHeader } from "@/design-system";

export function NearMeScreen() {
  return <Screen header={<TabHeader title="Near Me" />} />;
}
