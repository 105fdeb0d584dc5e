import { createMemoryRouter, Navigate } from 'react-router-native'

import { RequireServer } from '#app/components/layout/require-server.jsx'
import { RootLayout } from '#app/components/layout/root-layout.jsx'
import { RouteError } from '#app/components/layout/route-error.jsx'
import { StackNavigator } from '#app/components/layout/stack-navigator.jsx'
import { paths } from '#app/navigation/paths.js'
import { GuidePage } from '#app/pages/guide.jsx'
import { LiveTvPage } from '#app/pages/live-tv.jsx'
import { MediaCenterEditorPage } from '#app/pages/media-center-editor.jsx'
import { OnboardingPage } from '#app/pages/onboarding.jsx'
import { PlayerHandoffPage } from '#app/pages/player-handoff.jsx'
import { ProgramDetailPage } from '#app/pages/program-detail.jsx'
import { RecordingDetailPage } from '#app/pages/recording-detail.jsx'
import { RecordingsPage } from '#app/pages/recordings.jsx'
import { RemotePage } from '#app/pages/remote.jsx'
import { ScheduleEditorPage } from '#app/pages/schedule-editor.jsx'
import { SchedulesPage } from '#app/pages/schedules.jsx'
import { SearchPage } from '#app/pages/search.jsx'
import { ServerEditorPage } from '#app/pages/server-editor.jsx'
import { ServerStatusPage } from '#app/pages/server-status.jsx'
import { SettingsPage } from '#app/pages/settings.jsx'
import { ShareMappingEditorPage } from '#app/pages/share-mapping-editor.jsx'

// React Router 6 warns about each of these flags that is not set.
const FUTURE_FLAGS = {
  v7_fetcherPersist: true,
  v7_normalizeFormMethod: true,
  v7_partialHydration: true,
  v7_relativeSplatPath: true,
  v7_skipActionErrorRevalidation: true
}

const pageRoutes = [
  { path: paths.recordings, element: <RecordingsPage /> },
  { path: '/recordings/:recordingId', element: <RecordingDetailPage /> },
  { path: paths.playerHandoff, element: <PlayerHandoffPage /> },

  { path: paths.guide, element: <GuidePage /> },
  { path: paths.search, element: <SearchPage /> },
  { path: '/programs/:programId', element: <ProgramDetailPage /> },

  { path: paths.liveTv, element: <LiveTvPage /> },

  { path: paths.schedules, element: <SchedulesPage /> },
  { path: paths.newSchedule, element: <ScheduleEditorPage /> },
  { path: '/schedules/:scheduleId', element: <ScheduleEditorPage /> },

  { path: paths.remote, element: <RemotePage /> },

  { path: paths.settings, element: <SettingsPage /> },
  { path: paths.serverStatus, element: <ServerStatusPage /> },
  { path: paths.newServer, element: <ServerEditorPage /> },
  { path: '/settings/servers/:serverId', element: <ServerEditorPage /> },
  { path: paths.newMediaCenter, element: <MediaCenterEditorPage /> },
  { path: '/settings/media-centers/:mediaCenterId', element: <MediaCenterEditorPage /> },
  { path: paths.newShareMapping, element: <ShareMappingEditorPage /> },
  { path: '/settings/share-mappings/:shareMappingId', element: <ShareMappingEditorPage /> },

  { path: '*', element: <Navigate replace to={paths.recordings} /> }
]

const rootRoute = {
  element: <RootLayout />,
  errorElement: <RouteError />,
  children: [
    { path: paths.onboarding, element: <OnboardingPage /> },
    { path: '*', element: <RequireServer><StackNavigator routes={pageRoutes} /></RequireServer> }
  ]
}

/** Creates a router at `initialLocation`, from which Back leads to the first tab. */
export function createRouter (initialLocation = paths.recordings) {
  return createMemoryRouter([rootRoute], {
    initialEntries: [paths.recordings, initialLocation],
    future: FUTURE_FLAGS
  })
}
