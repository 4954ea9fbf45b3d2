import { openSettings } from 'expo-linking'

/** Phones bring their own decoder. */
export async function prepareDecoder(): Promise<void> {}

/** Null where the app can't open them. */
export const openCameraSettings: (() => Promise<void>) | null = openSettings
