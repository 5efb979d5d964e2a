import { useEffect, useEffectEvent } from "react";

import { useTabNavigation } from "@/navigation/routes";
import { useServices } from "@/services/services";

import { useMatchStore } from "../stores/matchStore";

/** Mounted once. Carries on with a photo that was being taken when Android ended the app. */
export function PendingPhoto() {
  const { photos } = useServices();
  const navigation = useTabNavigation();
  const resume = useEffectEvent(async () => {
    // What cannot be swept now is swept at the next start.
    const pending = await photos.recover().catch(() => undefined);
    if (pending) {
      useMatchStore.setState({ recovered: pending.picked });
      const params = { mode: pending.mode };
      navigation.navigate("DiscoverTab", { screen: "PhotoPicker", params, initial: false });
    }
  });
  useEffect(() => void resume(), []);
  return null;
}
