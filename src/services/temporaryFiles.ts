/**
 * Each export, backup or restore works in its own cache subdirectory, whose
 * name starts with its creation time in epoch milliseconds.
 */
import type {ServiceContext} from './serviceContext';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;

type TemporaryFileContext = Pick<
  ServiceContext,
  'fileSystem' | 'generateId' | 'getCurrentTime'
>;

function getRootDirectory({fileSystem}: TemporaryFileContext): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/**
 * Runs `operation` in a new directory and then deletes it, after a failure too.
 * The outcome 'opened' keeps it for `deleteExpiredDirectories`, because the
 * receiving app may not have read the files yet.
 */
export async function runInTemporaryDirectory<Outcome>(
  context: TemporaryFileContext,
  operation: (directory: string) => Promise<Outcome>,
): Promise<Outcome> {
  const directory = `${getRootDirectory(context)}/${context.getCurrentTime().getTime()}-${context.generateId()}`;
  let outcome: Outcome | undefined;
  try {
    await context.fileSystem.createDirectory(directory);
    outcome = await operation(directory);
    return outcome;
  } finally {
    if (outcome !== 'opened') {
      // A failed deletion must not replace the outcome; the directory expires later.
      await context.fileSystem.deletePath(directory).catch(() => undefined);
    }
  }
}

/** Deletes the temporary directories that are older than 24 hours. */
export async function deleteExpiredDirectories(
  context: TemporaryFileContext,
): Promise<void> {
  const {fileSystem} = context;
  const rootDirectory = getRootDirectory(context);
  await fileSystem.createDirectory(rootDirectory);
  for (const {name, path} of await fileSystem.listDirectory(rootDirectory)) {
    if (context.getCurrentTime().getTime() - parseInt(name, 10) > MAX_AGE_MS) {
      await fileSystem.deletePath(path);
    }
  }
}
