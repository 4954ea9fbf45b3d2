import { CameraView } from 'expo-camera'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { BarcodeSettings } from 'expo-camera'
import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Spinner } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import {
  CAMERA_REMEDY,
  openCameraSettings,
  prepareDecoder,
  raiseResolution,
} from '@/lib/camera/camera-platform'
import { useCameraAccess } from '@/hooks/use-camera-access.ts'
import { ManualSearchButton, ScanOutcome } from './scan-outcome.tsx'
import { useScan } from './use-scan.ts'

// itf14 stands for ITF of any length, on every platform.
const SYMBOLOGIES: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'code128',
    'code39',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'codabar',
  ],
}

/** About 1.6 times. A Pro iPhone can't focus nearer than 15 cm, where a small label is too small. */
const ZOOM = process.env.EXPO_OS === 'ios' ? 0.1 : 0

function Viewfinder({ onBroken }: { onBroken: () => void }): ReactNode {
  const { scan, onBarcode, retry } = useScan()
  const [torch, setTorch] = useState(false)
  return (
    <Page
      title="Scan"
      scroll={false}
      actions={
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          ink={torch ? 'accent' : 'ink'}
          label={torch ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={
        <View aria-live="polite" className="gap-3">
          {scan ? (
            <ScanOutcome scan={scan} onRetry={retry} />
          ) : (
            <ManualSearchButton />
          )}
        </View>
      }
    >
      <View
        accessible
        role="img"
        aria-label="Camera. Point it at a label."
        className="flex-1 items-center justify-center overflow-hidden bg-scrim"
      >
        {/* Unmounted under other screens: only one preview can run, and a fault's photo needs it. */}
        {useIsFocused() && (
          <CameraView
            style={StyleSheet.absoluteFill}
            zoom={ZOOM}
            enableTorch={torch}
            barcodeScannerSettings={SYMBOLOGIES}
            onBarcodeScanned={onBarcode}
            onCameraReady={() => void raiseResolution()}
            onMountError={onBroken}
          />
        )}
        <View className="h-56 max-h-full w-64 rounded-card border-4 border-primary" />
      </View>
    </Page>
  )
}

function CameraDenied(): ReactNode {
  return (
    <NothingHere
      icon="videocam-off-outline"
      message={`Film Crew needs the camera to read the labels on gear. ${CAMERA_REMEDY}`}
    >
      {openCameraSettings && (
        <Button label="Open settings" onPress={openCameraSettings} />
      )}
    </NothingHere>
  )
}

export function ScannerScreen(): ReactNode {
  const access = useCameraAccess(prepareDecoder)
  const [failedToStart, setFailedToStart] = useState(false)
  if (access === 'granted' && !failedToStart)
    return <Viewfinder onBroken={() => setFailedToStart(true)} />
  return (
    <Page title="Scan" footer={<ManualSearchButton />}>
      {access === 'asking' ? (
        <Spinner />
      ) : access === 'denied' ? (
        <CameraDenied />
      ) : (
        <NothingHere
          icon="videocam-off-outline"
          message="The camera could not start. Close other apps that use it, then open Scan again."
        />
      )}
    </Page>
  )
}
