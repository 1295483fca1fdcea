export type EstimatorParams = {
  Estimator: undefined;
};
