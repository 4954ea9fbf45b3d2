const SECOND_TAP_MS = 300
const SAME_SPOT_PX = 20

/** As much of a view as browsers and phones have in common. */
export interface TapTarget {
  parentNode: { contains: (other: never) => boolean } | null
}

export interface Tap {
  x: number
  y: number
  atMs: number
  target: TapTarget
}

export interface TapFilter {
  /** True for a touch that must be swallowed, since it was aimed at something that has just gone. */
  begin: (tap: Tap) => boolean
  end: (atMs: number) => void
  /** After typing, the next tap is a new thought. */
  forget: () => void
}

/** Tapping one control again and again, as on a stepper, is left alone. */
export function createTapFilter(): TapFilter {
  let last: Tap | undefined
  let isSwallowing = false
  return {
    begin: (tap) => {
      isSwallowing =
        last !== undefined &&
        tap.atMs - last.atMs <= SECOND_TAP_MS &&
        Math.hypot(tap.x - last.x, tap.y - last.y) <= SAME_SPOT_PX &&
        // The parent, since one tap may meet a button's icon and the next its label.
        !last.target.parentNode?.contains(tap.target as never)
      if (!isSwallowing) last = tap
      return isSwallowing
    },
    end: (atMs) => {
      if (last && !isSwallowing) last = { ...last, atMs }
    },
    forget: () => {
      last = undefined
    },
  }
}
