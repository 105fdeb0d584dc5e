import { createContext, useContext, useLayoutEffect } from 'react'

export const BannerSuppressionContext = createContext(null)

/** Hides the connection banner of the enclosing page while the calling component is mounted. */
export function useBannerSuppression () {
  const setIsBannerSuppressed = useContext(BannerSuppressionContext)

  useLayoutEffect(() => {
    setIsBannerSuppressed?.(true)
    return () => setIsBannerSuppressed?.(false)
  }, [setIsBannerSuppressed])
}
