export interface DirectoryItem {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Paths are plain: no `file://` scheme, no percent-encoding and no trailing slash. Text is UTF-8. */
export interface FileSystem {
  /** The app's cache directory, from which mail and share may serve files. */
  cacheDirectory: string;
  /** Also creates missing parents. Succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryItem[]>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Succeeds when the path does not exist. */
  deletePath(path: string): Promise<void>;
}
