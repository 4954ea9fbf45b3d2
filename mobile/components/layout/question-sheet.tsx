import { useEffect, useState } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openQuestion } from '@/lib/prompts.ts'
import { useSignal } from '@/hooks/use-signal.ts'

/** Shows what `ask` asks, at the bottom where a thumb is. */
export function QuestionSheet(): ReactNode {
  const asked = useSignal(openQuestion)
  // The sheet outlasts its question for a moment, since iOS can freeze when one modal replaces another.
  const [last, setLast] = useState(asked)
  useEffect(() => {
    if (asked) return setLast(asked)
    const timer = setTimeout(() => setLast(null))
    return () => clearTimeout(timer)
  }, [asked])
  const { bottom } = useSafeAreaInsets()
  const question = asked ?? last
  if (!question) return null
  const cancel = (): void => question.settle(null)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={cancel}
    >
      <View className="flex-1 bg-scrim">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancel}
          className="min-h-16 flex-1"
        />
        <View className="w-full max-w-160 shrink self-center rounded-t-card bg-raised">
          <ScrollView
            // New buttons for a new question, so that a second tap is known for one.
            key={question.title}
            contentContainerStyle={{
              gap: 12,
              padding: 16,
              paddingTop: 24,
              paddingBottom: bottom + 16,
            }}
          >
            <Text role="heading" kind="title">
              {question.title}
            </Text>
            {question.message ? (
              <Text ink="muted">{question.message}</Text>
            ) : null}
            {question.answers.map(({ value, label, kind }) => (
              <Button
                key={value}
                label={label}
                kind={kind}
                onPress={() => question.settle(value)}
              />
            ))}
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              kind="quiet"
              onPress={cancel}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  )
}
