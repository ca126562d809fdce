import { compareIds, formatCount, type Answer, type DebateDetail } from '@solapa/contract';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, Column } from '../../components/ui';
import { useAccount } from '../../context/runtime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AnswerBox, type AnswerBoxHandle } from './AnswerBox';
import { FollowDebateButton, LiveStatus } from './ThreadHeader';
import { ThreadList } from './ThreadList';
import { useAnswerOutbox, type AnswerDraft } from './useAnswerOutbox';
import { useReadMarker } from './useReadMarker';
import { useThread } from './useThread';

function NewAnswersPill({
  unseenIds,
  onJump,
}: {
  unseenIds: string[];
  onJump: (answerId: string) => void;
}) {
  const [firstUnseenId] = unseenIds;
  // An answer that arrives within view is seen a moment later, and must not flash the pill.
  const hasStayedUnseen = useDebouncedValue(unseenIds.length > 0);
  if (!firstUnseenId || !hasStayedUnseen) return null;
  return (
    <View aria-live="polite" style={styles.pill}>
      <Button
        label={formatCount(unseenIds.length, 'respuesta nueva', 'respuestas nuevas')}
        icon="arrow-down"
        compact
        onPress={() => onJump(firstUnseenId)}
      />
    </View>
  );
}

export function Thread({
  debate,
  linkedAnswerId,
}: {
  debate: DebateDetail;
  linkedAnswerId?: string;
}) {
  const account = useAccount();
  const navigation = useAppNavigation();
  const requireSignIn = useSignInGuard();
  const answerBoxRef = useRef<AnswerBoxHandle>(null);
  const thread = useThread(debate, linkedAnswerId);
  const outbox = useAnswerOutbox(debate.id, thread);
  const { lastSeenId, markSeen } = useReadMarker(debate.id);

  function sendAnswer(draft: AnswerDraft) {
    void outbox.sendAnswer(draft);
    void thread.jumpToEnd();
  }
  const startReply = (answer: Answer) =>
    requireSignIn(() => answerBoxRef.current?.startReply(answer))();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={styles.screen}
    >
      <Screen
        title="Debate"
        subtitle={account && <LiveStatus {...thread.live} />}
        actions={<FollowDebateButton debate={debate} />}
        footer={
          account ? undefined : (
            <Button
              label="Iniciá sesión para responder"
              fill
              onPress={() => navigation.navigate('Welcome')}
            />
          )
        }
      >
        <Column fill style={styles.list}>
          {thread.isReady ? (
            <ThreadList
              key={thread.anchorId}
              debate={debate}
              thread={thread}
              outbox={outbox}
              onReply={startReply}
              onAnswerSeen={markSeen}
            />
          ) : (
            <QueryFallback query={thread.query} />
          )}
          <NewAnswersPill
            unseenIds={thread.live.arrivedIds.filter(id => compareIds(id, lastSeenId) > 0)}
            onJump={thread.jumpToAnswer}
          />
        </Column>
        {account && !debate.hidden && (
          <AnswerBox ref={answerBoxRef} debateId={debate.id} onSend={sendAnswer} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { overflow: 'hidden' },
  pill: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
