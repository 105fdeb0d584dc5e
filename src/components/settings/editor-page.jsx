import { DiscardChangesDialog } from '#app/components/common/discard-changes-dialog.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { HeaderButton } from '#app/components/layout/header-button.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { SaveError } from './save-error.jsx'

/**
 * The frame of an editor in Settings. `saving` comes from `useFormAction`, and `shouldBlock` from
 * `useDiscardGuard`.
 */
export function EditorPage ({ title, saving, shouldBlock, isSaveDisabled, footer, children }) {
  const saveButton = (
    <HeaderButton
      label='Save'
      loading={saving.isPending}
      disabled={isSaveDisabled}
      onPress={saving.handleSubmit}
    />
  )

  return (
    <Page title={title} actions={saveButton} footer={footer} hasConnectionBanner={false}>
      <FormScrollView>
        <SaveError error={saving.error} />
        {children}
      </FormScrollView>
      <DiscardChangesDialog shouldBlock={shouldBlock} />
    </Page>
  )
}
