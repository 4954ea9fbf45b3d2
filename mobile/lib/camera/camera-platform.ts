import { openSettings } from 'expo-linking'

/** Phones bring their own decoder. */
export async function prepareDecoder(): Promise<void> {}

/** Phones choose their own resolution. */
export async function raiseResolution(): Promise<void> {}

export const CAMERA_REMEDY = 'Allow it in the system settings.'

/** Null where the app can't open them. */
export const openCameraSettings: (() => Promise<void>) | null = openSettings
