export interface DeviceInfo {
  getAppVersion(): string;
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}
