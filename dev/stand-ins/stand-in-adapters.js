import { createBackButton } from './back-button.js'
import { createMemoryStorage } from './memory-storage.js'
import { createNotifications } from './notifications.js'
import { createSecureStorage } from './secure-storage.js'
import { createService } from './service.js'
import { createVideoPlayer } from './video-player.js'

/** Creates the `deviceAdapters` of the browser preview and of the tests. */
export function createStandInAdapters ({
  keyValueStorage = createMemoryStorage(),
  passwordStorage = createMemoryStorage()
} = {}) {
  const clock = { is24Hour: true, uses24HourClock: () => clock.is24Hour }

  return {
    keyValueStorage,
    secureStorage: createSecureStorage(passwordStorage),
    videoPlayer: createVideoPlayer(),
    notifications: createNotifications(),
    backgroundPolling: createService(),
    foregroundService: createService(),
    backButton: createBackButton(),
    clock
  }
}
