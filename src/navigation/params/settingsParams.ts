export type SettingsParams = {
  Settings: undefined;
  PracticeLocation: undefined;
};
