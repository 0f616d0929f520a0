import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useChatViewModel } from '@/hooks/phrase/use-chat-view-model';
import type { ChatMessage } from '@/hooks/phrase/use-conversation';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { spacing } from '@/theme/tokens';

import { PET_BUBBLE_INSET, PetBubble, UserBubble } from './ChatBubbles';
import { ChatComposer } from './ChatComposer';
import { ChatProblemBanner } from './ChatProblemBanner';
import { QuickAnswers } from './QuickAnswers';
import { RateAnswer } from './RateAnswer';
import { SavedMessage } from './SavedMessage';

function Message({ message }: { message: ChatMessage }): ReactElement {
  if (message.kind === 'saved') return <SavedMessage entries={message.entries} />;
  return message.kind === 'user' ? (
    <UserBubble text={message.text} />
  ) : (
    <PetBubble text={message.text} />
  );
}

interface ChatPanelProps {
  onUnsavedInputChange?: (hasUnsavedInput: boolean) => void;
}

/** The Chat mode of the Log screen. */
export function ChatPanel({ onUnsavedInputChange }: ChatPanelProps): ReactElement {
  const { t } = useTranslation('phrase');
  const viewModel = useChatViewModel();
  const { messages, pendingText, question, problem, hasUnsavedInput } = viewModel;
  const scrollView = useRef<ScrollView>(null);
  useDiscardGuard(hasUnsavedInput);
  useEffect(() => onUnsavedInputChange?.(hasUnsavedInput), [onUnsavedInputChange, hasUnsavedInput]);

  function scrollToLatest(): void {
    scrollView.current?.scrollToEnd();
  }

  return (
    <View style={styles.panel}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
        style={styles.scrollView}
        contentContainerStyle={styles.messages}
      >
        <PetBubble text={t('chat.greeting')} />
        {messages.length === 0 && pendingText === null && (
          <AppText variant="secondary" style={styles.examples}>
            {t('chat.examples')}
          </AppText>
        )}
        {/* Messages are only ever appended, so the index is a stable key. */}
        {messages.map((message, index) => (
          <Message key={index} message={message} />
        ))}
        {pendingText !== null && (
          <>
            <UserBubble text={pendingText} />
            <PetBubble text={null} />
          </>
        )}
        {question && (
          <QuickAnswers
            field={question.field}
            onSelectCategory={viewModel.answerCategory}
            onSkip={viewModel.skipQuestion}
          />
        )}
      </ScrollView>
      {problem && (
        <ChatProblemBanner
          problem={problem}
          onResend={viewModel.sendMessage}
          onRetrySave={viewModel.retrySave}
        />
      )}
      {question?.field === 'rate' ? (
        <RateAnswer
          key={question.draft.currency}
          draft={question.draft}
          onSubmit={viewModel.answerRate}
        />
      ) : (
        <ChatComposer viewModel={viewModel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
  // The scroll view spans the screen, or it would clip the bubbles' shadows.
  scrollView: { marginHorizontal: -spacing.lg },
  messages: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  examples: { marginLeft: PET_BUBBLE_INSET + spacing.lg },
});
