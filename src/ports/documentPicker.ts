export interface PickedDocument {
  /** The name that the user knows the file by. */
  name: string;
  sizeBytes: number;
  /** Plain path of a private copy. */
  path: string;
  /** Deletes the private copy. The caller must call it. */
  deleteCopy(): Promise<void>;
}

export type PickResult =
  | {status: 'picked'; document: PickedDocument}
  | {status: 'cancelled' | 'empty' | 'tooLarge'};

export interface DocumentPicker {
  /** `kind` only narrows the system picker: the caller validates the content. */
  pickDocument(kind: 'csv' | 'zip', maxSizeBytes: number): Promise<PickResult>;
}
