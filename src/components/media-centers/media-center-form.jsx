import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import { createKodiClient } from '#app/api/kodi/client.js'
import { formatVersion } from '#app/api/kodi/version.js'
import { Button } from '#app/components/common/button.jsx'
import { DiscardChangesDialog } from '#app/components/common/discard-changes-dialog.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { HeaderButton } from '#app/components/layout/header-button.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ConnectionFields } from '#app/components/settings/connection-fields.jsx'
import { DeleteFooter } from '#app/components/settings/delete-footer.jsx'
import { SaveError } from '#app/components/settings/save-error.jsx'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { getMediaCenterFormValues, mediaCenterSchema } from '#app/settings/media-center-schema.js'
import { deleteMediaCenter, saveMediaCenter } from '#app/store/media-centers.js'
import { showToast } from '#app/store/toast.js'
import { spacing } from '#app/styles/metrics.js'
import { DefaultSection } from './default-section.jsx'
import { KodiSetupSection } from './kodi-setup-section.jsx'

/**
 * Adds a media center, or edits `mediaCenter`, whose `password` is undefined when it cannot be
 * read. Saving needs no successful test, because a TV is often switched off.
 */
export function MediaCenterForm ({ mediaCenter }) {
  const dispatch = useDispatch()
  const form = useForm({
    resolver: zodResolver(mediaCenterSchema),
    defaultValues: getMediaCenterFormValues(mediaCenter)
  })
  const { shouldBlock, closePage } = useDiscardGuard(form.formState.isDirty)
  const testing = useFormAction(form, requestVersion)

  const saving = useFormAction(form, async (fields) => {
    const isSameAddress = fields.host === mediaCenter?.host && fields.port === mediaCenter.port
    const apiVersion = testing.result ?? (isSameAddress ? mediaCenter.apiVersion : null)
    await dispatch(saveMediaCenter({ ...fields, id: mediaCenter?.id, apiVersion }))
    dispatch(showToast(`Saved ${fields.name}`))
    closePage()
  })

  async function handleDelete () {
    await dispatch(deleteMediaCenter(mediaCenter.id))
    dispatch(showToast(`Deleted ${mediaCenter.name}`))
    closePage()
  }

  const saveButton = (
    <HeaderButton label='Save' loading={saving.isPending} onPress={saving.handleSubmit} />
  )
  const deleteFooter = mediaCenter && (
    <DeleteFooter
      label='Delete media center'
      message={`${mediaCenter.name} will be removed from this phone.`}
      onDelete={handleDelete}
    />
  )

  return (
    <Page
      title='Media center'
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
            connectionError={testing.error}
            onSubmit={testing.handleSubmit}
          />
          {mediaCenter && mediaCenter.password === undefined && (
            <InlineMessage severity='warning' message='The saved password cannot be read.' />
          )}
          <Button label='Test' loading={testing.isPending} onPress={testing.handleSubmit} />
          <InlineMessage
            severity='success'
            message={testing.result && `Connected to Kodi ${testing.result}`}
          />
        </Section>
        <DefaultSection control={form.control} mediaCenterId={mediaCenter?.id} />
        <KodiSetupSection />
      </FormScrollView>
      <DiscardChangesDialog shouldBlock={shouldBlock} />
    </Page>
  )
}

async function requestVersion (connection) {
  const { version } = await createKodiClient(connection).getStatus()
  return formatVersion(version)
}
