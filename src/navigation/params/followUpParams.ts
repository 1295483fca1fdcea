export type FollowUpParams = {
  FollowUps: { filter?: 'Due'; deskFileId?: string } | undefined;
  FollowUpEditor: { followUpId?: string; deskFileId?: string } | undefined;
};
