import { readFileSync } from 'node:fs'

import Ajv from 'ajv/dist/2020.js'
import addFormats from 'ajv-formats'
import { parse } from 'yaml'

const openApi = parse(readFileSync('server/openapi.yaml', 'utf8'))
// Strict mode rejects `components`, which each compiled schema carries for its references.
const ajv = addFormats(new Ajv({ strict: false }))

/** Wraps `client` so that each function rejects when its result violates the OpenAPI file. */
export function addSchemaChecks (client) {
  const entries = Object.entries(client).map(([operationId, callOperation]) => {
    const schema = { ...getResultSchema(operationId), components: openApi.components }

    async function callAndValidate (args) {
      const result = await callOperation(args)
      if (ajv.validate(schema, result)) return result
      throw new Error(`Invalid result of ${operationId}: ${ajv.errorsText()}`)
    }
    return [operationId, callAndValidate]
  })
  return Object.fromEntries(entries)
}

function getResultSchema (operationId) {
  const { responses } = Object.values(openApi.paths)
    .flatMap(Object.values)
    .find((operation) => operation.operationId === operationId)
  const [, success] = Object.entries(responses).find(([status]) => status.startsWith('2'))
  const response = openApi.components.responses[success.$ref?.split('/').at(-1)] ?? success

  return response.content?.['application/json'].schema ?? { type: 'null' }
}
