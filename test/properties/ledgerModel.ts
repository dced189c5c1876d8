/** A naive ledger: one array, sorted and summed with BigInt on every read. It shares no code with src/. */

function getSignedAmount({type, amountMinor}) {
  return type === 'deposit' ? BigInt(amountMinor) : -BigInt(amountMinor);
}

export function createLedgerModel(openingBalanceMinor, initialEntries) {
  const entriesById = new Map(
    initialEntries.map(entry => [entry.id, {...entry}]),
  );

  function listEntries() {
    return [...entriesById.values()].sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) ||
        first.seq - second.seq,
    );
  }

  function listDayEntries(date) {
    return listEntries().filter(entry => entry.date === date);
  }

  function getNextSeq(date) {
    return (listDayEntries(date).at(-1)?.seq ?? 0) + 1;
  }

  function calculateBalance(entries) {
    return entries.reduce(
      (balance, entry) => balance + getSignedAmount(entry),
      BigInt(openingBalanceMinor),
    );
  }

  /** Stores `entry` before whichever entry has taken its seq. */
  function restoreEntry(entry) {
    entriesById.delete(entry.id);
    const laterEntries = listDayEntries(entry.date).filter(
      ({seq}) => seq >= entry.seq,
    );
    if (laterEntries[0]?.seq === entry.seq) {
      laterEntries.forEach(laterEntry => (laterEntry.seq += 1));
    }
    entriesById.set(entry.id, entry);
  }

  return {
    listEntries,

    insertEntry(id, fields) {
      entriesById.set(id, {...fields, id, seq: getNextSeq(fields.date)});
    },

    /** Returns a function that undoes the update. */
    updateEntry(id, changes) {
      const before = {...entriesById.get(id)};
      const after = {...before, ...changes};
      const replacedValues = Object.fromEntries(
        Object.entries(before).filter(([key, value]) => value !== after[key]),
      );
      if (after.date !== before.date) {
        after.seq = getNextSeq(after.date);
        replacedValues.seq = before.seq;
      }
      entriesById.set(id, after);
      return () => restoreEntry({...entriesById.get(id), ...replacedValues});
    },

    /** Returns a function that undoes the deletion. */
    deleteEntry(id) {
      const entry = entriesById.get(id);
      entriesById.delete(id);
      return () => restoreEntry(entry);
    },

    moveEntry(id, direction) {
      const entry = entriesById.get(id);
      const dayEntries = listDayEntries(entry.date);
      const neighbor =
        dayEntries[dayEntries.indexOf(entry) + (direction === 'up' ? -1 : 1)];
      if (neighbor) {
        [entry.seq, neighbor.seq] = [neighbor.seq, entry.seq];
      }
    },

    listRows() {
      let balance = BigInt(openingBalanceMinor);
      return listEntries().map((entry, index) => {
        balance += getSignedAmount(entry);
        return {...entry, rowNumber: index + 1, runningBalanceMinor: balance};
      });
    },

    /** Amounts are decimal strings, because Jest cannot report a BigInt from a worker. */
    calculateHeader(today) {
      const entries = listEntries();
      const pastEntries = entries.filter(({date}) => date <= today);
      const sumAmounts = isDeposit =>
        entries
          .filter(({type}) => (type === 'deposit') === isDeposit)
          .reduce((sum, {amountMinor}) => sum + BigInt(amountMinor), 0n);
      return {
        entryCount: entries.length,
        deposits: String(sumAmounts(true)),
        payments: String(sumAmounts(false)),
        largestAmount: String(
          Math.max(0, ...entries.map(entry => entry.amountMinor)),
        ),
        currentBalance: String(calculateBalance(entries)),
        clearedBalance: String(
          calculateBalance(entries.filter(({cleared}) => cleared)),
        ),
        todayBalance:
          pastEntries.length < entries.length
            ? String(calculateBalance(pastEntries))
            : undefined,
      };
    },
  };
}
