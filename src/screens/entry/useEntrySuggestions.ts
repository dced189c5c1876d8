import {useEffect, useState} from 'react';
import {useServiceContext} from '../../context/ServiceProvider';
import {
  readEntrySuggestions,
  type EntrySuggestions,
} from '../../services/editorReads';

const NO_SUGGESTIONS: EntrySuggestions = {
  payees: [],
  categories: [],
  nextCheckNumber: undefined,
};

/**
 * Reads the suggestions once for each `draftKey`. It does not follow commits,
 * so that a save is not delayed by suggestions that nobody will see.
 */
export function useEntrySuggestions(
  ledgerId: string,
  draftKey: unknown,
): EntrySuggestions {
  const context = useServiceContext();
  const [suggestions, setSuggestions] = useState(NO_SUGGESTIONS);

  useEffect(() => {
    // The editor works without suggestions.
    readEntrySuggestions(context, ledgerId).then(setSuggestions, () =>
      setSuggestions(NO_SUGGESTIONS),
    );
  }, [context, ledgerId, draftKey]);

  return suggestions;
}
