import { BackHeader, Screen } from "@/design-system";

export function AssistantScreen() {
  return <Screen header={<BackHeader title="Assistant" />} />;
}
