const MAX_EXAMPLE_COUNT = 5

/**
 * Counts the entries that an import leaves out, by reason. `list` returns SkippedEntries objects.
 * @param {'playlist' | 'guide'} source
 */
export function createSkipReport (source) {
  const entriesByReason = new Map()

  function add (reason, example) {
    const entry = entriesByReason.get(reason) ?? { source, reason, count: 0, examples: [] }
    entriesByReason.set(reason, entry)

    entry.count += 1
    if (entry.examples.length < MAX_EXAMPLE_COUNT && !entry.examples.includes(example)) {
      entry.examples.push(example)
    }
  }

  function list () {
    return [...entriesByReason.values()]
  }

  function summarize () {
    return list().map(({ reason, count }) => `${reason}: ${count}.`).join(' ')
  }

  return { add, list, summarize }
}
