import { createContext, use } from "react";

import type { Api } from "./api/api";
import type { BackgroundLocation } from "./backgroundLocation/backgroundLocation";
import type { CatalogueFiles } from "./catalogueFiles/catalogueFiles";
import type { Clock } from "./clock/clock";
import type { Database } from "./database/database";
import type { Flag } from "./flags/flag";
import type { LocationService } from "./location/location";
import type { NotificationService } from "./notifications/notifications";
import type { PhotoService } from "./photos/photos";
import type { SystemSettings } from "./systemSettings/systemSettings";

/** Everything outside the app. Tests hand in fakes. */
export interface Services {
  api: Api;
  backgroundLocation: BackgroundLocation;
  catalogueFiles: CatalogueFiles;
  clock: Clock;
  database: Database;
  foreground: Flag;
  location: LocationService;
  notifications: NotificationService;
  online: Flag;
  photos: PhotoService;
  systemSettings: SystemSettings;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error("useServices needs a ServicesContext");
  }
  return services;
}
