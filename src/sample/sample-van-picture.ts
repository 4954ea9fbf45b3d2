export type VanShape = 'van' | 'box'

const WHEELS = [330, 880]
  .map(
    (x) => `<circle cx="${x}" cy="500" r="62" fill="#1e293b"/>
      <circle cx="${x}" cy="500" r="30" fill="#cbd5e1"/>`,
  )
  .join('')

function bodyOf(shape: VanShape, paint: string): string {
  const window = `<path d="M835 255h72l66 100H835z" fill="#334155"/>`
  const lamp = `<rect x="1008" y="395" width="32" height="30" rx="6" fill="#fde68a"/>`
  const shell =
    shape === 'van'
      ? `<path d="M160 220q0-35 35-35h650q45 0 70 38l90 137q35 12 35 50v90H160z" fill="${paint}"/>
         <path d="M560 215v270M810 215v270" stroke="#0f172a" stroke-opacity=".18" stroke-width="4"/>`
      : `<rect x="150" y="130" width="650" height="330" rx="10" fill="#f8fafc"/>
         <path d="M812 232h85q22 0 34 18l74 110q35 12 35 50v90H812z" fill="${paint}"/>`
  return `${shell}${window}${lamp}<rect x="150" y="462" width="896" height="42" rx="12" fill="#475569"/>`
}

/** A side view drawn in code, since the sample ships no photographs. */
export async function drawVan(shape: VanShape, paint: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp')
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
    <rect width="1200" height="675" fill="#b6cde6"/>
    <rect y="520" width="1200" height="155" fill="#8794a6"/>
    <ellipse cx="600" cy="560" rx="480" ry="16" fill="#64748b"/>
    ${bodyOf(shape, paint)}${WHEELS}</svg>`
  return sharp(Buffer.from(drawing)).jpeg().toBuffer()
}
