export type DataParams = {
  Data: undefined;
};
