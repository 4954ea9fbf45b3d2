import * as Notifications from 'expo-notifications'

import type { Reminder } from '@film-crew/domain/fleet/reminders'

export type NotifyPermission = 'granted' | 'askable' | 'refused' | 'unsupported'

export interface Notification {
  at: Date
  title: string
  body: string
  vehicleId: string | null
  tab: Reminder['tab']
}

const CHANNEL = 'documents'

// Without a handler, a reminder that comes while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

function openChannel(): Promise<unknown> {
  if (process.env.EXPO_OS !== 'android') return Promise.resolve()
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Vehicle documents and services',
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

export async function readNotifyPermission(): Promise<NotifyPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  return granted ? 'granted' : canAskAgain ? 'askable' : 'refused'
}

export async function askToNotify(): Promise<void> {
  // Android 13 shows its prompt only once there is a channel.
  await openChannel()
  await Notifications.requestPermissionsAsync()
}

export async function replaceNotifications(
  notifications: Notification[],
): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  if (notifications.length > 0) await openChannel()
  for (const { at, title, body, vehicleId, tab } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: vehicleId ? { vehicleId, tab } : {} },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    })
  }
}

export function dismissShownNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync()
}

/** Also reports the tap that launched the app. Returns how to stop. */
export function onNotificationTap(
  open: (vehicleId: string | null, tab: Reminder['tab']) => void,
): () => void {
  function answer(response: Notifications.NotificationResponse | null): void {
    if (!response) return
    Notifications.clearLastNotificationResponse()
    const { vehicleId, tab } = response.notification.request.content.data ?? {}
    open(
      typeof vehicleId === 'string' ? vehicleId : null,
      tab === 'history' ? tab : 'documents',
    )
  }
  answer(Notifications.getLastNotificationResponse())
  const taps = Notifications.addNotificationResponseReceivedListener(answer)
  return () => taps.remove()
}
