import { countCharacters, formatInteger, LENGTHS, type Answer } from '@solapa/contract';
import { randomUUID } from 'expo-crypto';
import { useImperativeHandle, useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Badge, Column, IconButton, Input, Row, Text } from '../../components/ui';
import { useDraft } from '../../hooks/useDraft';
import { toQuotation } from '../../services/realtime/threadPages';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { QuotationLine } from './AnswerLayout';
import type { AnswerDraft } from './useAnswerOutbox';

const MAX_LENGTH = LENGTHS.answer.max;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;
const EMPTY_DRAFT: Omit<AnswerDraft, 'key'> = { body: '', spoiler: false, replyTo: null };

export interface AnswerBoxHandle {
  startReply(answer: Answer): void;
}

interface AnswerBoxProps {
  ref: Ref<AnswerBoxHandle>;
  debateId: string;
  onSend: (draft: AnswerDraft) => void;
}

export function AnswerBox({ ref, debateId, onSend }: AnswerBoxProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [draft, updateDraft] = useDraft<AnswerDraft>(`answer:${debateId}`);
  const { body, spoiler, replyTo } = draft ?? EMPTY_DRAFT;
  const length = countCharacters(body);
  const changeDraft = (changes: Partial<AnswerDraft>) =>
    updateDraft(current => ({ ...(current ?? { ...EMPTY_DRAFT, key: randomUUID() }), ...changes }));

  useImperativeHandle(ref, () => ({
    startReply(answer) {
      changeDraft({ replyTo: { id: answer.id, ...toQuotation(answer) } });
      inputRef.current?.focus();
    },
  }));

  function sendDraft() {
    if (draft) onSend(draft);
    updateDraft(() => undefined);
  }

  return (
    <Column gap="sm" style={styles.box}>
      {replyTo && (
        <Row>
          <Column fill>
            <QuotationLine quotation={replyTo} />
          </Column>
          <IconButton
            label="Quitar la cita"
            icon="x"
            variant="plain"
            onPress={() => changeDraft({ replyTo: null })}
          />
        </Row>
      )}
      {spoiler && <Badge label="Se va a publicar como spoiler" icon="eye-off" />}
      {length > COUNTER_THRESHOLD && (
        <Text variant="small" color={length > MAX_LENGTH ? 'error' : 'quiet'}>
          {formatInteger(length)} de {formatInteger(MAX_LENGTH)} caracteres
        </Text>
      )}
      <Row align="flex-end">
        <IconButton
          role="switch"
          aria-checked={spoiler}
          label="Contiene spoilers"
          icon="eye-off"
          variant={spoiler ? 'filled' : 'outline'}
          onPress={() => changeDraft({ spoiler: !spoiler })}
        />
        <Input
          ref={inputRef}
          label="Tu respuesta"
          placeholder="Escribí tu respuesta"
          multiline
          numberOfLines={body === '' ? 1 : undefined}
          value={body}
          onChangeText={text => changeDraft({ body: text })}
          style={styles.input}
        />
        <IconButton
          label="Enviar"
          icon="send-horizontal"
          variant="filled"
          disabled={length === 0 || length > MAX_LENGTH}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    maxHeight: 132,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.input,
  },
}));
