import type {EntryFields} from './model';
import {foldCase} from './text';

const MAX_SUGGESTION_COUNT = 8;

/** A payee with the values of its latest entry. */
export type PayeeSuggestion = Pick<
  EntryFields,
  'description' | 'type' | 'category' | 'amountMinor'
>;

/** Keeps the first of the candidates whose texts differ only in case. */
export function removeCaseDuplicates<Candidate>(
  candidates: readonly Candidate[],
  getText: (candidate: Candidate) => string,
): Candidate[] {
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const key = foldCase(getText(candidate));
    candidatesByKey.set(key, candidatesByKey.get(key) ?? candidate);
  }
  return [...candidatesByKey.values()];
}

/**
 * Returns a function that lists the candidates containing a typed text, prefix
 * matches first and otherwise in the given order. Folds each candidate once.
 */
export function createSuggestionMatcher<Candidate>(
  candidates: readonly Candidate[],
  getText: (candidate: Candidate) => string,
): (typedText: string) => Candidate[] {
  const keyedCandidates = candidates.map(candidate => ({
    candidate,
    key: foldCase(getText(candidate)),
  }));
  return typedText => {
    const query = foldCase(typedText.trim());
    const prefixMatches = keyedCandidates.filter(({key}) =>
      key.startsWith(query),
    );
    const infixMatches = keyedCandidates.filter(
      ({key}) => key.indexOf(query) > 0,
    );
    return [...prefixMatches, ...infixMatches]
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({candidate}) => candidate);
  };
}

/** Returns the first unused number after the latest, keeping its leading zeros. `checkNumbers` is latest first. */
export function findNextCheckNumber(
  checkNumbers: readonly string[],
): string | undefined {
  const [latestNumber] = checkNumbers;
  if (latestNumber === undefined) {
    return undefined;
  }
  const usedNumbers = new Set(checkNumbers.map(Number));
  let nextNumber = Number(latestNumber);
  while (usedNumbers.has(nextNumber)) {
    nextNumber += 1;
  }
  return String(nextNumber).padStart(latestNumber.length, '0');
}
