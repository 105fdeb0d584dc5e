import { checkPrerequisites } from './prerequisites.js'

await checkPrerequisites().catch((error) => {
  console.error(error.message)
  process.exit(1)
})

// A static import would fail before the check when the server's packages are missing.
const { runDevServices } = await import('./run-dev-services.js')
await runDevServices()
