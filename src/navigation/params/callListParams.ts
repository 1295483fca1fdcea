export type CallListParams = {
  CallList: undefined;
};
