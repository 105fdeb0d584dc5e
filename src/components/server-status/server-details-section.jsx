import { useSelector } from 'react-redux'

import { SERVER_KINDS } from '#app/api/recording-client.js'
import { formatAddress } from '#app/api/transport.js'
import { DetailRow } from '#app/components/common/detail-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { selectActiveServer } from '#app/store/servers.js'
import { usePingServerQuery } from '#app/store/status.js'
import { spacing } from '#app/styles/metrics.js'

export function ServerDetailsSection () {
  const server = useSelector(selectActiveServer)
  const { data: ping } = usePingServerQuery()

  return (
    <Section title='Server' gap={spacing.sm}>
      <DetailRow label='Name' value={server.name} />
      <DetailRow label='Address' value={formatAddress(server)} />
      <DetailRow label='Software' value={SERVER_KINDS[server.kind].label} />
      <DetailRow label='Version' value={ping?.version} />
    </Section>
  )
}
