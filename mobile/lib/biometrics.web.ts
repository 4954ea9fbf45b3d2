import type { BiometricOutcome } from './biometrics.ts'

export async function hasBiometrics(): Promise<boolean> {
  return false
}

export async function checkBiometrics(): Promise<BiometricOutcome> {
  return 'unusable'
}
