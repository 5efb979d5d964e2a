import { deviceApi } from "./api/api.device";
import { deviceCatalogueFiles } from "./catalogueFiles/catalogueFiles.device";
import { deviceClock } from "./clock/clock.device";
import { deviceDatabase } from "./database/database.device";
import { deviceForeground } from "./flags/foreground.device";
import { deviceOnline } from "./flags/online.device";
import { deviceLocation } from "./location/location.device";
import { devicePhotos } from "./photos/photos.device";
import type { Services } from "./services";
import { deviceSystemSettings } from "./systemSettings/systemSettings.device";

export const deviceServices: Services = {
  api: deviceApi,
  catalogueFiles: deviceCatalogueFiles,
  clock: deviceClock,
  database: deviceDatabase,
  foreground: deviceForeground,
  location: deviceLocation,
  online: deviceOnline,
  photos: devicePhotos,
  systemSettings: deviceSystemSettings,
};
