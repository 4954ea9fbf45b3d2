import type * as Native from './notifier.ts'

// A browser can schedule nothing for a time when its tab is closed.

export const readNotifyPermission: typeof Native.readNotifyPermission =
  async () => 'unsupported'
export const askToNotify: typeof Native.askToNotify = async () => undefined
export const replaceNotifications: typeof Native.replaceNotifications =
  async () => undefined
export const dismissShownNotifications: typeof Native.dismissShownNotifications =
  async () => undefined
export const onNotificationTap: typeof Native.onNotificationTap = () => () =>
  undefined
