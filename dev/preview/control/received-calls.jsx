import { CallSection } from './call-section.jsx'

export function ReceivedCalls ({ standIns: { videoPlayer, notifications } }) {
  return (
    <>
      <CallSection
        title='Video intents'
        emptyText='Play something on the phone.'
        calls={videoPlayer.intents.map(({ title, url }) => ({ title, detail: url }))}
      />
      <CallSection
        title='Notifications'
        emptyText='Turn on alerts in Settings.'
        calls={notifications.shown.map((notification) => ({
          title: notification.title,
          detail: notification.body,
          onPress: () => notifications.pressNotification(notification)
        }))}
      />
    </>
  )
}
