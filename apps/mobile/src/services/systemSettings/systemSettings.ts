export interface SystemSettings {
  /** Opens the app's page in Settings. Resolves to false where there is none, as in a browser. */
  open: () => Promise<boolean>;
}
