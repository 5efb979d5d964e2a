import { deviceApi } from "./api/api.device";
import { deviceBackgroundLocation } from "./backgroundLocation/backgroundLocation.device";
import { deviceCatalogueFiles } from "./catalogueFiles/catalogueFiles.device";
import { deviceClock } from "./clock/clock.device";
import { deviceDatabase } from "./database/database.device";
import { deviceForeground } from "./flags/foreground.device";
import { deviceOnline } from "./flags/online.device";
import { deviceLocation } from "./location/location.device";
import { deviceNotifications } from "./notifications/notifications.device";
import { devicePhotos } from "./photos/photos.device";
import type { Services } from "./services";
import { deviceSystemSettings } from "./systemSettings/systemSettings.device";

export const deviceServices: Services = {
  api: deviceApi,
  backgroundLocation: deviceBackgroundLocation,
  catalogueFiles: deviceCatalogueFiles,
  clock: deviceClock,
  database: deviceDatabase,
  foreground: deviceForeground,
  location: deviceLocation,
  notifications: deviceNotifications,
  online: deviceOnline,
  photos: devicePhotos,
  systemSettings: deviceSystemSettings,
};
