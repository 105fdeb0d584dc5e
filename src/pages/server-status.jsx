import { DetailSkeleton } from '#app/components/common/detail-skeleton.jsx'
import { PageScrollView } from '#app/components/common/page-scroll-view.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { RefreshControl } from '#app/components/common/refresh-control.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { DiskSection } from '#app/components/server-status/disk-section.jsx'
import { GuideRefreshFooter } from '#app/components/server-status/guide-refresh-footer.jsx'
import { GuideSection } from '#app/components/server-status/guide-section.jsx'
import { ServerDetailsSection } from '#app/components/server-status/server-details-section.jsx'
import { SkippedEntriesSection } from '#app/components/server-status/skipped-entries-section.jsx'
import { TunersPanel } from '#app/components/server-status/tuners-panel.jsx'
import { useCapabilities } from '#app/hooks/use-capabilities.js'
import { usePollingInterval } from '#app/hooks/use-polling-interval.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { getStatus } from '#app/store/status.js'

const POLL_INTERVAL_MS = 3000

export function ServerStatusPage () {
  const { canRefreshGuide } = useCapabilities()
  const pollingInterval = usePollingInterval(POLL_INTERVAL_MS)
  const statusQuery = useServerQuery(getStatus, undefined, { pollingInterval })
  const guide = statusQuery.data?.guide
  const refreshControl = <RefreshControl onRefresh={() => statusQuery.refetch()} />

  return (
    <Page
      title='Server status'
      footer={canRefreshGuide && guide && <GuideRefreshFooter guide={guide} />}
    >
      <QueryResult query={statusQuery} skeleton={<DetailSkeleton />}>
        {({ diskUsage, tuners, tunerCount }) => (
          <PageScrollView refreshControl={refreshControl}>
            <TunersPanel tuners={tuners} tunerCount={tunerCount} />
            {diskUsage && <DiskSection diskUsage={diskUsage} />}
            {guide && <GuideSection guide={guide} />}
            {guide && <SkippedEntriesSection skipped={guide.skipped} />}
            <ServerDetailsSection />
          </PageScrollView>
        )}
      </QueryResult>
    </Page>
  )
}
