import * as LocalAuthentication from 'expo-local-authentication'

/** `unusable`: locked out, or no longer set up, so that trying again can't help. */
export type BiometricOutcome = 'passed' | 'failed' | 'cancelled' | 'unusable'

export async function hasBiometrics(): Promise<boolean> {
  return (
    (await LocalAuthentication.hasHardwareAsync()) &&
    (await LocalAuthentication.isEnrolledAsync())
  )
}

export async function checkBiometrics(): Promise<BiometricOutcome> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: 'Sign in to Film Crew',
    // The way back is the account's password, not the phone's passcode. Android then needs a cancel label.
    disableDeviceFallback: true,
    fallbackLabel: '',
    cancelLabel: 'Cancel',
  })
  if (result.success) return 'passed'
  if (['user_cancel', 'system_cancel', 'app_cancel'].includes(result.error))
    return 'cancelled'
  return [
    'authentication_failed',
    'unable_to_process',
    'timeout',
    'unknown',
  ].includes(result.error)
    ? 'failed'
    : 'unusable'
}
