import { BackHeader, Screen } from "@/design-system";

export function SearchScreen() {
  return <Screen header={<BackHeader title="Results" />} />;
}
