import { BackHeader, Screen } from "@/design-system";

export function ResultsScreen() {
  return <Screen header={<BackHeader title="Results" />} />;
}
