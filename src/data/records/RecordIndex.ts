/** A structure derived from one table. A changed record is in both `removed` and `added`. */
export interface RecordIndex<Item> {
  applyChanges: (removed: readonly Item[], added: readonly Item[]) => void;
}
