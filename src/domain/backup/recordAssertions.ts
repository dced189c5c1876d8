import type {RuleViolation} from '../ruleViolation';
import {
  InvalidBackupError,
  type BackupDefect,
  type RecordLocation,
} from './backupError';

function convertToDefect({code, field}: RuleViolation): BackupDefect {
  if (code === 'beforeOpeningDate' || code === 'ledgerTotalLimit') {
    return {code};
  }
  return field ? {code: 'invalidField', field} : {code: 'malformedJson'};
}

/** Throws `violation`, if there is one, as a defect of the record at `location`. */
export function assertValidRecord(
  violation: RuleViolation | undefined,
  location: RecordLocation,
): void {
  if (violation) {
    throw new InvalidBackupError(convertToDefect(violation), location);
  }
}

/** Adds `id` to `usedIds`, and throws when it is already there. */
export function registerId(
  usedIds: Set<string>,
  id: string,
  location: RecordLocation,
): void {
  if (usedIds.has(id)) {
    throw new InvalidBackupError({code: 'duplicateId'}, location);
  }
  usedIds.add(id);
}
