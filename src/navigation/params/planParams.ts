export type PlanParams = {
  Plans: undefined;
  PlanDetail: { planId: string };
  PlanEditor: { planId?: string; deskFileId?: string } | undefined;
  PlanBooking: { planId: string };
};
