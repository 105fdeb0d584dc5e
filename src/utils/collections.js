/** Splits `items` into arrays of `chunkLength` items. The last one can be shorter. */
export function splitIntoChunks (items, chunkLength) {
  const chunks = []
  for (let index = 0; index < items.length; index += chunkLength) {
    chunks.push(items.slice(index, index + chunkLength))
  }
  return chunks
}

/** The equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupByKey (items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}
