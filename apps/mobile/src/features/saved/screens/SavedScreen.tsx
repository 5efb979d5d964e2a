import { Screen, TabHeader } from "@/design-system";

export function SavedScreen() {
  return <Screen header={<TabHeader title="Saved" />} />;
}
