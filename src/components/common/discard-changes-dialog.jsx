import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { ConfirmDialog } from './confirm-dialog.jsx'
import { NavigationBlocker } from './navigation-blocker.jsx'

/** Asks before a navigation drops unsaved input. `shouldBlock` comes from `useDiscardGuard`. */
export function DiscardChangesDialog ({ shouldBlock }) {
  const isPageVisible = useIsPageVisible()
  if (!isPageVisible) return null

  return (
    <NavigationBlocker shouldBlock={shouldBlock}>
      {(blocker) => (
        <ConfirmDialog
          destructive
          visible={blocker.state === 'blocked'}
          title='Discard changes?'
          message='What you entered here has not been saved.'
          cancelLabel='Keep editing'
          confirmLabel='Discard'
          onConfirm={() => blocker.proceed()}
          onDismiss={() => blocker.reset()}
        />
      )}
    </NavigationBlocker>
  )
}
