import { syncBuiltinESMExports } from 'node:module'

/** Mocks a function of a built-in module until the test ends, also for its named imports. */
export function mockBuiltinFunction (testContext, builtinModule, functionName) {
  const { mock } = testContext.mock.method(builtinModule, functionName)
  syncBuiltinESMExports()
  testContext.after(() => {
    mock.restore()
    syncBuiltinESMExports()
  })
  return mock
}

export function createSystemError (code) {
  return Object.assign(new Error(`System call failed with ${code}`), { code })
}
