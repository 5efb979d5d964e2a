import { showToast } from "@/design-system";
import { useServices } from "@/services/services";

import { strings } from "../strings";

export function useOpenSystemSettings(): () => void {
  const { systemSettings } = useServices();
  return () => {
    void systemSettings.open().then((opened) => {
      if (!opened) {
        showToast(strings.noSettingsPage, "danger");
      }
    });
  };
}
