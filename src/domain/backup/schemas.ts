/** The JSON types of each format version. Business rules stay in validation.ts. */
import {z} from 'zod';
import {isCurrencyCode} from '../currencies';
import {DATE_FORMATS} from '../dates';
import {
  ENTRY_TYPES,
  EXPORT_FORMATS,
  FILE_SORT_ORDERS,
  MAX_LEDGER_COUNT,
  THEME_PREFERENCES,
  type Entry,
} from '../model';
import {normalizeText} from '../text';
import {InvalidBackupError, type RecordLocation} from './backupError';
import {
  CURRENT_VERSION,
  FORMAT_NAME,
  type FormatVersion,
  type Manifest,
} from './format';

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timestampSchema = z.iso.datetime();
const nameSchema = z.string().refine(name => name === normalizeText(name));
/** SQLite ends a string at NUL. */
const textSchema = z.string().refine(text => !text.includes('\0'));

const ledgerSchema = z.strictObject({
  id: idSchema,
  fileId: z.string(),
  slot: z.int().min(1).max(MAX_LEDGER_COUNT),
  name: nameSchema,
  currency: z.string(),
  openingBalanceMinor: z.int(),
  openingDate: z.string(),
  updatedAt: timestampSchema,
  entryCount: z.int().nonnegative(),
});

const fileSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  defaultCurrency: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ledgers: z.array(ledgerSchema),
});

/** The part of the manifest that no version may change. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int(),
});

export const manifestSchema: z.ZodType<Manifest> = z.strictObject({
  format: z.literal(FORMAT_NAME),
  version: z.literal([1, CURRENT_VERSION]),
  appVersion: z.string(),
  createdAt: timestampSchema,
  settings: z.strictObject({
    defaultCurrency: z.string().refine(isCurrencyCode),
    dateFormat: z.enum(DATE_FORMATS),
    theme: z.enum(THEME_PREFERENCES),
    sortFilesBy: z.enum(FILE_SORT_ORDERS),
    exportFormat: z.enum(EXPORT_FORMATS).optional(),
  }),
  files: z.array(fileSchema),
});

const version1EntrySchema = z.strictObject({
  id: idSchema,
  ledgerId: z.string(),
  date: z.string(),
  seq: z.int32().positive(),
  type: z.enum(ENTRY_TYPES),
  amountMinor: z.int(),
  reference: textSchema,
  description: textSchema,
  category: textSchema,
  memo: textSchema,
  cleared: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Each schema converts an entry of its version to the current model. */
export const ENTRY_SCHEMAS: Record<FormatVersion, z.ZodType<Entry>> = {
  1: version1EntrySchema.transform(entry => ({
    ...entry,
    importFingerprint: null,
    transferId: null,
  })),
  2: version1EntrySchema.extend({
    importFingerprint: textSchema.nullable(),
    transferId: idSchema.nullable(),
  }),
};

/** Stops zod from generating parsers with `new Function`, so that Node runs the same code as Hermes. */
const PARSE_OPTIONS = {jitless: true};

/** Throws an `InvalidBackupError` that names the first invalid field of `json`. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  location?: RecordLocation,
): Output {
  const result = schema.safeParse(json, PARSE_OPTIONS);
  if (result.success) {
    return result.data;
  }
  const field = result.error.issues[0]?.path.at(-1);
  throw new InvalidBackupError(
    typeof field === 'string'
      ? {code: 'invalidField', field}
      : {code: 'malformedJson'},
    location,
  );
}
