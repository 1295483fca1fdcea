export type AppointmentParams = {
  AppointmentDetail: { appointmentId: string };
  AppointmentEditor:
    | {
        appointmentId?: string;
        deskFileId?: string;
        planId?: string;
        serviceId?: string;
        chairId?: string;
        title?: string;
        /** Overrides the service's duration. */
        durationMinutes?: number;
        /** A LocalDateTime that counts as set by the user. */
        start?: string;
        /** The LocalDate from which to search for the first free time. */
        date?: string;
      }
    | undefined;
};
