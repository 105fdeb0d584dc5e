import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import { detectServer, SERVER_KINDS } from '#app/api/recording-client.js'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { getServerFormValues, isSameConnection, serverSchema } from '#app/settings/server-schema.js'
import { activateServer, deleteServer, saveServer } from '#app/store/servers.js'
import { showToast } from '#app/store/toast.js'
import { ConnectionSection } from './connection-section.jsx'
import { DeleteFooter } from './delete-footer.jsx'
import { EditorPage } from './editor-page.jsx'
import { ServerOptionsSection } from './server-options-section.jsx'

/** Adds a server, or edits `server`, whose `password` is undefined when it cannot be read. */
export function ServerForm ({ server }) {
  const dispatch = useDispatch()
  const form = useForm({
    resolver: zodResolver(serverSchema),
    defaultValues: getServerFormValues(server)
  })
  const { shouldBlock, closePage } = useDiscardGuard(form.formState.isDirty)
  const connectionTest = useFormAction(form, detectServer)

  const saving = useFormAction(form, async ({ isActive, ...fields }) => {
    const isUnchanged = server && isSameConnection(server, fields)
    const detectedServer = isUnchanged ? server : await connectionTest.run(fields)
    if (!detectedServer) return

    const { kind } = detectedServer
    const serverId = await dispatch(saveServer({ ...fields, id: server?.id, kind }))
    if (isActive) await dispatch(activateServer(serverId))
    dispatch(showToast('Server saved'))
    closePage()
  })

  async function handleDelete () {
    await dispatch(deleteServer(server.id))
    dispatch(showToast('Server deleted'))
    closePage()
  }

  const deleteFooter = server && (
    <DeleteFooter
      label='Delete server'
      message={`${server.name} and its share mappings will be removed from this phone. ` +
        'Its recordings and schedules stay on the server.'}
      onDelete={handleDelete}
    />
  )

  return (
    <EditorPage
      title={server ? 'Server' : 'New server'}
      saving={saving}
      shouldBlock={shouldBlock}
      isSaveDisabled={connectionTest.isPending && !saving.isPending}
      footer={deleteFooter}
    >
      <FormTextField control={form.control} name='name' label='Name' placeholder='Same as host' />
      <ConnectionSection
        form={form}
        connectionTest={connectionTest}
        successMessage={formatDetectedServer(connectionTest.result)}
        isPasswordUnreadable={server && server.password === undefined}
      />
      <ServerOptionsSection
        control={form.control}
        kind={connectionTest.result?.kind ?? server?.kind}
        isActiveServer={Boolean(server?.isActive)}
      />
    </EditorPage>
  )
}

function formatDetectedServer (detectedServer) {
  if (!detectedServer) return undefined
  return `Connected to ${SERVER_KINDS[detectedServer.kind].label} ${detectedServer.version}`
}
