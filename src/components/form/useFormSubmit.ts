import {useRef} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import type {FieldName} from '../../domain/ruleViolation';
import type {ServiceContext} from '../../services/serviceContext';
import {showErrorToast} from '../overlay/toasts';
import {useWrite} from '../useWrite';

/**
 * Returns a function that validates the form and passes its values to a write.
 * A call during another is ignored, so a double tap saves once. A rule
 * violation appears beside the form field that `fieldPaths` maps it to.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldPaths: Partial<Record<FieldName, Path<Values>>>,
) {
  const runWrite = useWrite();
  const isSubmittingRef = useRef(false);

  return async function submitForm(
    saveValues: (context: ServiceContext, values: Values) => Promise<void>,
  ): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values =>
        runWrite(
          context => saveValues(context, values),
          (message, {field}) => {
            const path = field && fieldPaths[field];
            if (path) {
              form.setError(path, {message}, {shouldFocus: true});
            } else {
              showErrorToast(message);
            }
          },
        ),
      )();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
