type Status = 'Scheduled' | 'Confirmed' | 'Checked In' | 'Completed' | 'Cancelled' | 'No Show';

export type TodayParams = {
  Today: undefined;
  Search: undefined;
  AppointmentList:
    | { deskFileId: string }
    | { group: 'checkedIn' | 'current' | 'unresolved' }
    | {
        /** The length of a range that ends today. */
        dayCount: number;
        filter: Status | 'All' | 'Visits';
      };
};
