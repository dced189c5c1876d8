import {useState} from 'react';

const NO_LINE_NUMBERS: ReadonlySet<number> = new Set();

/** Holds the lines whose match the user rejected. They apply only to the ledger in which that happened. */
export function useOverruledMatches(ledgerId: string | undefined) {
  const [state, setState] = useState({ledgerId, lineNumbers: NO_LINE_NUMBERS});
  const overruledLineNumbers =
    state.ledgerId === ledgerId ? state.lineNumbers : NO_LINE_NUMBERS;

  function toggleMatch(lineNumber: number) {
    const lineNumbers = new Set(overruledLineNumbers);
    if (!lineNumbers.delete(lineNumber)) {
      lineNumbers.add(lineNumber);
    }
    setState({ledgerId, lineNumbers});
  }

  return {overruledLineNumbers, toggleMatch};
}
