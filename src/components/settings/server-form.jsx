import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import { detectServer, SERVER_KINDS } from '#app/api/recording-client.js'
import { Button } from '#app/components/common/button.jsx'
import { DiscardChangesDialog } from '#app/components/common/discard-changes-dialog.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { HeaderButton } from '#app/components/layout/header-button.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { getServerFormValues, isSameConnection, serverSchema } from '#app/settings/server-schema.js'
import { activateServer, deleteServer, saveServer } from '#app/store/servers.js'
import { showToast } from '#app/store/toast.js'
import { spacing } from '#app/styles/metrics.js'
import { ConnectionFields } from './connection-fields.jsx'
import { DeleteFooter } from './delete-footer.jsx'
import { SaveError } from './save-error.jsx'
import { ServerOptionsSection } from './server-options-section.jsx'

/** Adds a server, or edits `server`, whose `password` is undefined when it cannot be read. */
export function ServerForm ({ server }) {
  const dispatch = useDispatch()
  const form = useForm({
    resolver: zodResolver(serverSchema),
    defaultValues: getServerFormValues(server)
  })
  const { shouldBlock, closePage } = useDiscardGuard(form.formState.isDirty)
  const detection = useFormAction(form, detectServer)

  const saving = useFormAction(form, async ({ isActive, ...fields }) => {
    const isUnchanged = server && isSameConnection(server, fields)
    const detectedServer = isUnchanged ? server : await detection.run(fields)
    if (!detectedServer) return

    const { kind } = detectedServer
    const serverId = await dispatch(saveServer({ ...fields, id: server?.id, kind }))
    if (isActive) await dispatch(activateServer(serverId))
    dispatch(showToast(`Saved ${fields.name}`))
    closePage()
  })

  async function handleDelete () {
    await dispatch(deleteServer(server.id))
    dispatch(showToast(`Deleted ${server.name}`))
    closePage()
  }

  const saveButton = (
    <HeaderButton
      label='Save'
      loading={saving.isPending}
      disabled={detection.isPending && !saving.isPending}
      onPress={saving.handleSubmit}
    />
  )
  const deleteFooter = server && (
    <DeleteFooter
      label='Delete server'
      message={`${server.name} and its share mappings will be removed from this phone. ` +
        'Its recordings and schedules stay on the server.'}
      onDelete={handleDelete}
    />
  )

  return (
    <Page
      title={server ? 'Server' : 'New server'}
      actions={saveButton}
      footer={deleteFooter}
      hasConnectionBanner={false}
    >
      <FormScrollView>
        <SaveError error={saving.error} />
        <FormTextField control={form.control} name='name' label='Name' placeholder='Same as host' />
        <Section title='Connection' gap={spacing.md}>
          <ConnectionFields
            form={form}
            connectionError={detection.error}
            onSubmit={detection.handleSubmit}
          />
          {server && server.password === undefined && (
            <InlineMessage severity='warning' message='The saved password cannot be read.' />
          )}
          <Button label='Test' loading={detection.isPending} onPress={detection.handleSubmit} />
          <InlineMessage severity='success' message={formatDetectedServer(detection.result)} />
        </Section>
        <ServerOptionsSection
          control={form.control}
          kind={detection.result?.kind ?? server?.kind}
          isActiveServer={Boolean(server?.isActive)}
        />
      </FormScrollView>
      <DiscardChangesDialog shouldBlock={shouldBlock} />
    </Page>
  )
}

function formatDetectedServer (detectedServer) {
  if (!detectedServer) return undefined
  return `Connected to ${SERVER_KINDS[detectedServer.kind].label} ${detectedServer.version}`
}
