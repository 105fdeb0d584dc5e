import { Text } from '#app/components/common/text.jsx'
import { useNow } from '#app/hooks/use-now.js'

export function RetryCountdown ({ retryAtMs }) {
  const now = useNow(1000)
  const remainingSec = Math.ceil((retryAtMs - now.getTime()) / 1000)

  return (
    <Text variant='strong'>
      {remainingSec > 0 ? `Trying again in ${remainingSec} s` : 'Trying again…'}
    </Text>
  )
}
