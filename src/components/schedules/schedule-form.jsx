import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { DiscardChangesDialog } from '#app/components/common/discard-changes-dialog.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Banner } from '#app/components/layout/banner.jsx'
import { HeaderButton } from '#app/components/layout/header-button.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useCapabilities } from '#app/hooks/use-capabilities.js'
import { useDiscardGuard } from '#app/hooks/use-discard-guard.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useSaveSchedule } from '#app/hooks/use-save-schedule.js'
import { useScheduleForm } from '#app/hooks/use-schedule-form.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { ConflictDialog } from './conflict-dialog.jsx'
import { DeleteScheduleDialog } from './delete-schedule-dialog.jsx'
import { ExpiryDialog } from './expiry-dialog.jsx'
import { PreviewFooter } from './preview-footer.jsx'
import { ScheduleFields } from './schedule-fields.jsx'

/** Edits a stored `schedule`, or a draft, which has no `id`. `isDeleted` marks a copied draft. */
export function ScheduleForm ({ title, schedule, isDeleted = false }) {
  const isOffline = useIsOffline()
  const { canPreviewSchedule } = useCapabilities()
  const { form, wasChangedElsewhere, acknowledgeChange } = useScheduleForm(schedule)
  const { shouldBlock, closePage } = useDiscardGuard(form.formState.isDirty)
  const { save, conflictPrompt, expiryPrompt } =
    useSaveSchedule({ schedule, form, onSaved: closePage })
  const [scheduleToDelete, setScheduleToDelete] = useState(null)

  const wasDeletedElsewhere = isDeleted && !scheduleToDelete
  const isErrorInBanner = wasDeletedElsewhere && save.error?.code === 'not_found'

  const saveButton = (
    <HeaderButton
      label='Save'
      loading={save.isPending}
      disabled={isOffline}
      onPress={save.handleSubmit}
    />
  )
  const footer = canPreviewSchedule && !isOffline &&
    <PreviewFooter schedule={schedule} control={form.control} />

  return (
    <Page title={title} actions={saveButton} footer={footer}>
      {wasDeletedElsewhere && (
        <Banner
          icon='calendar-remove-outline'
          title='Deleted on another device'
          message='Save to add it again, with your edits.'
          actionLabel='Discard'
          onAction={closePage}
        />
      )}
      {wasChangedElsewhere && !isDeleted && (
        <Banner
          icon='sync-alert'
          title='Changed on another device'
          message='Your edits are kept. Check the other fields, then save.'
          actionLabel='OK'
          onAction={acknowledgeChange}
        />
      )}
      {!isErrorInBanner && <InlineMessage message={save.error?.message} style={styles.error} />}
      <ScheduleFields schedule={schedule} form={form}>
        {Boolean(schedule.id) && (
          <Button
            variant='text'
            color='error'
            icon='trash-can-outline'
            label='Delete schedule'
            disabled={isOffline}
            onPress={() => setScheduleToDelete(schedule)}
          />
        )}
      </ScheduleFields>

      <ExpiryDialog prompt={expiryPrompt} />
      <ConflictDialog prompt={conflictPrompt} />
      <DiscardChangesDialog shouldBlock={shouldBlock} />
      {scheduleToDelete && (
        <DeleteScheduleDialog
          schedule={scheduleToDelete}
          onDeleted={closePage}
          onDismiss={() => setScheduleToDelete(null)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.sm }
})
