// For `forkServer`: the real server with the demo data.
import { once } from 'node:events'

import { seedDemoData } from '#dev/demo-data/seed.js'
import { startStack } from '#dev/stack/stack.js'

const disconnection = once(process, 'disconnect')
const stack = await startStack()
try {
  await seedDemoData(stack.server)
  const { host, port, username, password } = stack.server
  process.send({ host, port, username, password })
  await disconnection
} finally {
  await stack.stop()
}
