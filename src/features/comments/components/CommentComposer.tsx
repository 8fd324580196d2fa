import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLocalWrite } from '@/components/useLocalWrite';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { LIMITS } from '@/domain/limits';
import { cleanText } from '@/domain/typedText';
import { tooLongMessage } from '@/lib/textRules';
import { addComment } from '@/sync/writes';
import { GROWING_INPUT } from './growingInput';

const HEIGHT = 50;

/** Belongs in a Screen's footer. */
export function CommentComposer({ sessionId, onSent }: { sessionId: string; onSent?: () => void }) {
  const { t } = useTranslation('comments');
  const [text, setText] = useState('');
  const add = useLocalWrite((store, body: string) => addComment(store, sessionId, body));
  // A second tap can come before the render that disables the button.
  const isSending = useRef(false);
  const body = cleanText(text);
  const tooLong = tooLongMessage(text, LIMITS.comment);
  useUnsavedGuard(body !== '');

  function send() {
    if (isSending.current) return;
    isSending.current = true;
    add.mutate(body, {
      onSuccess() {
        // Keeps whatever was typed while the comment was being stored.
        setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
        onSent?.();
      },
      onSettled: () => (isSending.current = false),
    });
  }

  return (
    <View className="flex-1 gap-2">
      {!!tooLong && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {tooLong}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <Field
          {...GROWING_INPUT}
          hideLabel
          label={t('write')}
          placeholder={t('write')}
          value={text}
          onChangeText={setText}
          invalid={!!tooLong}
          className="flex-1"
          style={[GROWING_INPUT.style, { minHeight: HEIGHT - 2, maxHeight: 128 }]}
        />
        <IconButton
          icon="send"
          tone="solid"
          size={HEIGHT}
          label={t('send')}
          disabled={body === '' || !!tooLong || add.isPending}
          onPress={send}
        />
      </View>
    </View>
  );
}
