import path from 'node:path'

import OpenApiValidator from 'express-openapi-validator'

/** Validates requests against openapi.yaml, coerces query values and fills in defaults. */
export function createRequestValidator () {
  return OpenApiValidator.middleware({
    apiSpec: path.join(import.meta.dirname, '../../openapi.yaml'),
    // Checking the document itself would delay the first request after every start.
    validateApiSpec: false,
    validateRequests: { allErrors: true },
    validateSecurity: false,
    fileUploader: false
  })
}
