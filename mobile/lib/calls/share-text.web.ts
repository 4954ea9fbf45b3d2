import { copyText } from '../copy-text'
import { announce } from '../prompts.ts'

/** Many browsers have no share sheet, and none has one on a plain-http address. */
export async function shareText(text: string): Promise<void> {
  if (!(await copyText(text)))
    throw new Error('This browser did not let the app copy the message')
  announce('Copied. Paste it into a message to the crew.')
}
