import { readFileSync } from 'node:fs'

import addFormats from 'ajv-formats'
import Ajv from 'ajv/dist/2020.js'
import YAML from 'yaml'

const document = YAML.parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'))
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi')

/** Every operation of openapi.yaml, with its `path` and `method`. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([key]) => key !== 'parameters')
    .map(([method, operation]) => ({ path, method, ...operation }))
)

function toJsonPointer (segments) {
  return segments.map((segment) => `/${encodeURIComponent(segment.replaceAll('/', '~1'))}`).join('')
}

function findViolation ({ operationId, statusCode, contentType, body }) {
  const { path, method, responses } = operations.find((item) => item.operationId === operationId)
  const responseKey = statusCode >= 400 ? 'default' : String(statusCode)
  if (!responses[responseKey]) return `status ${statusCode} is not documented`

  const responsePointer = responses[responseKey].$ref ??
    `#${toJsonPointer(['paths', path, method, 'responses', responseKey])}`
  const schemaPointer = responsePointer + toJsonPointer(['content', contentType, 'schema'])
  const validate = ajv.getSchema(`openapi${schemaPointer}`)
  if (!validate) return `content type ${contentType} is not documented`
  return validate(body) ? null : ajv.errorsText(validate.errors, { dataVar: 'body' })
}

/** Creates a middleware that reports each JSON response that does not match openapi.yaml. */
export function createResponseValidator (onViolation) {
  return function validateResponse (request, response, next) {
    const sendJson = response.json.bind(response)
    response.json = (body) => {
      sendJson(body)
      // The server's request validator sets `request.openapi` for a documented route.
      const operationId = request.openapi?.schema.operationId
      const violation = operationId && findViolation({
        operationId,
        statusCode: response.statusCode,
        contentType: response.get('Content-Type').split(';')[0],
        body: JSON.parse(JSON.stringify(body))
      })
      if (violation) onViolation(`${operationId}: ${violation}`)
      return response
    }
    next()
  }
}
