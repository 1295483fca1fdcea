export type ServiceParams = {
  Services: undefined;
  ServiceEditor: { serviceId?: string } | undefined;
};
