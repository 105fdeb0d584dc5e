const ERRORS = {
  failedToExecute: { code: -32100, message: 'Failed to execute method.' },
  methodNotFound: { code: -32601, message: 'Method not found.' },
  invalidParams: { code: -32602, message: 'Invalid params.' }
}

export class RpcError extends Error {
  /** @param {keyof ERRORS} errorName */
  constructor (errorName) {
    super(ERRORS[errorName].message)
    this.code = ERRORS[errorName].code
  }
}
