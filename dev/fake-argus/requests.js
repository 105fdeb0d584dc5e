/** Reads a `True` or `False` query parameter. */
export function readBoolean (request, name, { defaultValue }) {
  const text = request.query[name]
  if (text === undefined) return defaultValue
  if (!/^(true|false)$/i.test(text)) throw new Error(`Invalid boolean ${name}: ${text}`)
  return text.toLowerCase() === 'true'
}

/** Throws unless `received` has every key of `expected`, for routes that take a whole object. */
export function assertWholeObject (received, expected) {
  const missingKeys = Object.keys(expected).filter((key) => !Object.hasOwn(received, key))
  if (missingKeys.length > 0) throw new Error(`Missing keys: ${missingKeys.join(', ')}`)
}

/** Answers a read by id. An unknown id gives an empty 200, not a 404. */
export function sendOrEmpty (response, value) {
  if (value) response.json(value)
  else response.end()
}
