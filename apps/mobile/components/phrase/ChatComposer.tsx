import { MAX_PHRASE_LENGTH } from '@tallypaw/domain/phrase/phrase-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SharingControl } from '@/components/household/SharingControl';
import { CurrencyRateChip } from '@/components/log/CurrencyRateChip';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { useActivePet } from '@/hooks/account/use-account';
import type { ChatViewModel } from '@/hooks/phrase/use-chat-view-model';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

/** A longer pet name would not fit the placeholder on a small phone. */
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

/** The message field, under the currency and sharing choices that apply to what is sent. */
export function ChatComposer({ viewModel }: { viewModel: ChatViewModel }): ReactElement {
  const { t } = useTranslation('phrase');
  const { colors } = useTheme();
  const { name } = useActivePet();
  const isAmountAsked = viewModel.question?.field === 'amount';
  const placeholderKey =
    name.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'chat.shortPlaceholder' : 'chat.placeholder';

  return (
    <View>
      <View style={styles.row}>
        <CurrencyRateChip value={viewModel.rate} onChange={viewModel.setRate} />
        <SharingControl
          isCompact
          isPrivate={viewModel.isPrivate}
          onChange={viewModel.setIsPrivate}
        />
      </View>
      <View style={styles.row}>
        <AppTextInput
          aria-label={t('chat.inputLabel')}
          placeholder={isAmountAsked ? t('chat.amountPlaceholder') : t(placeholderKey, { name })}
          maxLength={MAX_PHRASE_LENGTH}
          returnKeyType="send"
          submitBehavior="submit"
          enablesReturnKeyAutomatically
          value={viewModel.text}
          onChangeText={viewModel.setText}
          onSubmitEditing={viewModel.sendMessage}
          style={[styles.input, { backgroundColor: colors.card }]}
        />
        <IconButton
          icon="arrowUp"
          variant="primary"
          label={t('chat.send')}
          isDisabled={!viewModel.canSend}
          onPress={viewModel.sendMessage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
