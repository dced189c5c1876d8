import {useFormatters} from '../../context/FormatProvider';
import type {RuleViolation} from '../../domain/ruleViolation';
import {normalizeText} from '../../domain/text';

/** A rule from src/domain/validation.ts. */
export type TextValidator = (text: string) => RuleViolation | undefined;

/** Returns react-hook-form rules that apply a domain rule to the text as it would be stored. */
export function useTextRules(validateText: TextValidator | undefined) {
  const {describeViolation} = useFormatters();
  return {
    validate(text: string) {
      const violation = validateText?.(normalizeText(text));
      return violation && describeViolation(violation);
    },
  };
}
