export type TodayParams = {
  Today: undefined;
  Search: undefined;
  AppointmentList: { deskFileId: string };
};
