export type LinksPort = {
  /** Opens Brimful's page in the phone's settings, where permissions are changed. */
  openSettings(): void;
  openUrl(url: string): void;
};
