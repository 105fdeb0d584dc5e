import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useDispatch } from 'react-redux'

import { createKodiClient } from '#app/api/kodi/client.js'
import { formatVersion } from '#app/api/kodi/version.js'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { ConnectionSection } from '#app/components/settings/connection-section.jsx'
import { DeleteFooter } from '#app/components/settings/delete-footer.jsx'
import { EditorPage } from '#app/components/settings/editor-page.jsx'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { getMediaCenterFormValues, mediaCenterSchema } from '#app/settings/media-center-schema.js'
import { deleteMediaCenter, saveMediaCenter } from '#app/store/media-centers.js'
import { showToast } from '#app/store/toast.js'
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
  const connectionTest = useFormAction(form, requestVersion)

  const saving = useFormAction(form, async (fields) => {
    const isSameAddress = fields.host === mediaCenter?.host && fields.port === mediaCenter.port
    const apiVersion = connectionTest.result ?? (isSameAddress ? mediaCenter.apiVersion : null)
    await dispatch(saveMediaCenter({ ...fields, id: mediaCenter?.id, apiVersion }))
    dispatch(showToast('Media center saved'))
    closePage()
  })

  async function handleDelete () {
    await dispatch(deleteMediaCenter(mediaCenter.id))
    dispatch(showToast('Media center deleted'))
    closePage()
  }

  const deleteFooter = mediaCenter && (
    <DeleteFooter
      label='Delete media center'
      message={`${mediaCenter.name} will be removed from this phone.`}
      onDelete={handleDelete}
    />
  )

  return (
    <EditorPage
      title='Media center'
      saving={saving}
      shouldBlock={shouldBlock}
      footer={deleteFooter}
    >
      <FormTextField control={form.control} name='name' label='Name' placeholder='Same as host' />
      <ConnectionSection
        form={form}
        connectionTest={connectionTest}
        successMessage={connectionTest.result && `Connected to Kodi ${connectionTest.result}`}
        isPasswordUnreadable={mediaCenter && mediaCenter.password === undefined}
      />
      <DefaultSection control={form.control} mediaCenterId={mediaCenter?.id} />
      <KodiSetupSection />
    </EditorPage>
  )
}

async function requestVersion (connection) {
  const { version } = await createKodiClient(connection).getStatus()
  return formatVersion(version)
}
