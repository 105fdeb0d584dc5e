import { paths } from './paths.js'

export const TABS = [
  { path: paths.recordings, label: 'Recordings', icon: 'filmstrip-box-multiple' },
  { path: paths.guide, label: 'Guide', icon: 'view-dashboard-outline' },
  { path: paths.liveTv, label: 'Live TV', icon: 'television-classic' },
  { path: paths.schedules, label: 'Schedules', icon: 'calendar-clock-outline' },
  { path: paths.remote, label: 'Remote', icon: 'remote-tv' }
]

export function isTabPath (pathname) {
  return TABS.some(({ path }) => path === pathname)
}
