import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { Photo, PhotoSource } from "./photos";

export async function openSystemPicker(source: PhotoSource): Promise<Photo | "cancelled"> {
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  // Only the address is taken: the picker's type and size are often wrong.
  const uri = (await launch({ mediaTypes: "images" })).assets?.[0]?.uri;
  return uri ? { uri } : "cancelled";
}
