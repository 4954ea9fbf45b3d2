// Stands in for the system's notification centre, which Home uses for everyone with the fleet permission.

export const mockNotifications = {
  granted: false,
  channels: new Set<string>(),
  scheduled: [] as any[],
  launchedBy: null as object | null,
}

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) =>
    mockNotifications.channels.add(id),
  getPermissionsAsync: async () => ({
    granted: mockNotifications.granted,
    canAskAgain: true,
  }),
  requestPermissionsAsync: async () => void (mockNotifications.granted = true),
  scheduleNotificationAsync: async (request: object) =>
    mockNotifications.scheduled.push(request),
  cancelAllScheduledNotificationsAsync: async () =>
    void (mockNotifications.scheduled = []),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => mockNotifications.launchedBy,
  clearLastNotificationResponse: () =>
    void (mockNotifications.launchedBy = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}))
