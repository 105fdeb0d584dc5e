function capitalize (text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function toFieldError ({ path, message, errorCode }) {
  // `path` is a JSON pointer such as /body/days/0 or /query/from.
  const [, location, field] = path.split('/')
  const isMissing = errorCode === 'required.openapi.validation'
  return { field: field ?? location, message: isMissing ? 'Required' : capitalize(message) }
}

/** Converts the errors of express-openapi-validator to FieldError objects, one per field. */
export function toFieldErrors (validationErrors) {
  const errorsByField = new Map()
  for (const fieldError of validationErrors.map(toFieldError)) {
    if (!errorsByField.has(fieldError.field)) errorsByField.set(fieldError.field, fieldError)
  }
  return [...errorsByField.values()]
}
