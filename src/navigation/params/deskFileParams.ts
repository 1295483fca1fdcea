export type DeskFileParams = {
  DeskFiles: undefined;
  DeskFileDetail: { deskFileId: string };
  DeskFileEditor: { deskFileId?: string } | undefined;
};
