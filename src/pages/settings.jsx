import { AlertsSection } from '#app/components/alerts/alerts-section.jsx'
import { PageScrollView } from '#app/components/common/page-scroll-view.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { MediaCentersSection } from '#app/components/media-centers/media-centers-section.jsx'
import { PrivacySection } from '#app/components/privacy/privacy-section.jsx'
import { ServersSection } from '#app/components/settings/servers-section.jsx'
import { ShareMappingsSection } from '#app/components/settings/share-mappings-section.jsx'

export function SettingsPage () {
  return (
    <Page title='Settings' hasConnectionBanner={false}>
      <PageScrollView>
        <ServersSection />
        <MediaCentersSection />
        <ShareMappingsSection />
        <AlertsSection />
        <PrivacySection />
      </PageScrollView>
    </Page>
  )
}
