import { useEffect, useRef } from 'react'
import { useDispatch } from 'react-redux'

import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { FooterButton } from '#app/components/layout/footer-button.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { refetchServerData } from '#app/store/server-api.js'
import { useRefreshGuideMutation } from '#app/store/status.js'
import { showToast } from '#app/store/toast.js'

/** Starts a guide import on the server, and reloads the app's data when an import has finished. */
export function GuideRefreshFooter ({ guide: { isImporting, lastImportAt } }) {
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const [refreshGuide, { isLoading }] = useRefreshGuideMutation()
  const previousImportAtRef = useRef(lastImportAt)

  useEffect(() => {
    if (previousImportAtRef.current === lastImportAt) return
    previousImportAtRef.current = lastImportAt
    dispatch(refetchServerData())
    dispatch(showToast('Guide updated'))
  }, [dispatch, lastImportAt])

  async function handleRefresh () {
    const { error } = await refreshGuide()
    if (error) dispatch(showToast(error.message))
  }

  return (
    <FooterBar>
      <FooterButton
        variant='primary'
        icon='refresh'
        label={isImporting ? 'Updating guide' : 'Update guide now'}
        loading={isLoading || (isImporting && !isOffline)}
        disabled={isOffline}
        onPress={handleRefresh}
      />
    </FooterBar>
  )
}
