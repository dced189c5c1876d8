export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the root of a new zip file. */
  createZip(sourceDirectory: string, zipPath: string): Promise<void>;
  /** Returns the size that the archive's headers claim. Rejects when the file is not a readable zip. */
  getUnpackedSize(zipPath: string): Promise<number>;
  /** Precondition: `outputDirectory` is new. The caller checks the actual sizes of the extracted files. */
  extractZip(zipPath: string, outputDirectory: string): Promise<void>;
}
