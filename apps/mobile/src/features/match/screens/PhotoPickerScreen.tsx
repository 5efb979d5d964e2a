import { BackHeader, Screen } from "@/design-system";

export function PhotoPickerScreen() {
  return <Screen header={<BackHeader title="Photo" />} />;
}
