export type DataParams = {
  Data: undefined;
  AppLock: undefined;
};
