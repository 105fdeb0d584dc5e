import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useDispatch, useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { DeleteFooter } from '#app/components/settings/delete-footer.jsx'
import { EditorPage } from '#app/components/settings/editor-page.jsx'
import { MappingExampleSection } from '#app/components/settings/mapping-example-section.jsx'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useFormAction } from '#app/hooks/use-form-action.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { suggestMapping } from '#app/settings/mapping-example.js'
import { createShareMappingSchema } from '#app/settings/share-mapping-schema.js'
import { listRecordings } from '#app/store/recordings.js'
import { selectActiveServerId } from '#app/store/servers.js'
import {
  deleteShareMapping, saveShareMapping, selectShareMappings
} from '#app/store/share-mappings.js'
import { showToast } from '#app/store/toast.js'

export function ShareMappingEditorPage () {
  const dispatch = useDispatch()
  const { shareMappingId } = useParams()
  const serverId = useSelector(selectActiveServerId)
  const shareMappings = useSelector(selectShareMappings)
  const { data: recordings = [] } = useServerQuery(listRecordings)

  const mapping = shareMappings.find(({ id }) => id === shareMappingId)
  const schema = createShareMappingSchema(shareMappings.filter(({ id }) => id !== shareMappingId))
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { uncPrefix: mapping?.uncPrefix ?? '', replaceWith: mapping?.replaceWith ?? '' }
  })
  const values = useWatch({ control: form.control })
  const { shouldBlock, closePage } = useDiscardGuard(form.formState.isDirty)

  const filePaths = recordings.map(({ filePath }) => filePath).filter(Boolean)
  const isBlank = !values.uncPrefix && !values.replaceWith
  const suggestion = isBlank && suggestMapping(filePaths, shareMappings)

  const saving = useFormAction(form, async (fields) => {
    await dispatch(saveShareMapping({ ...fields, id: shareMappingId, serverId }))
    dispatch(showToast('Mapping saved'))
    closePage()
  })

  async function handleDelete () {
    await dispatch(deleteShareMapping(shareMappingId))
    dispatch(showToast('Mapping deleted'))
    closePage()
  }

  const deleteFooter = mapping && (
    <DeleteFooter
      label='Delete mapping'
      message={`Paths under ${mapping.uncPrefix} will no longer open as ${mapping.replaceWith}.`}
      onDelete={handleDelete}
    />
  )

  return (
    <EditorPage
      title={shareMappingId ? 'Share mapping' : 'New mapping'}
      saving={saving}
      shouldBlock={shouldBlock}
      footer={deleteFooter}
    >
      <FormTextField
        control={form.control}
        name='uncPrefix'
        label='Path on the server'
        hint={String.raw`How its file paths start, such as \\nas\tv`}
        autoCapitalize='none'
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('replaceWith')}
      />
      <FormTextField
        control={form.control}
        name='replaceWith'
        label='Replace with'
        hint='What players open, such as smb://10.0.0.5/tv'
        autoCapitalize='none'
        inputMode='url'
        onSubmitEditing={saving.handleSubmit}
      />
      {suggestion && (
        <Button
          icon='auto-fix'
          label='Fill in from a recording'
          onPress={() => form.reset(suggestion, { keepDefaultValues: true })}
        />
      )}
      <MappingExampleSection mapping={schema.safeParse(values).data} filePaths={filePaths} />
    </EditorPage>
  )
}
