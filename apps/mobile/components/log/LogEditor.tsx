import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChatPanel } from '@/components/phrase/ChatPanel';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { LOG_MODES, type LogViewModel } from '@/hooks/log/use-log-view-model';
import { spacing } from '@/theme/tokens';

import { DetailedForm } from './DetailedForm';
import { EntryFormErrorNotice } from './EntryFormErrorNotice';
import { KeypadPanel } from './KeypadPanel';
import { LogDiscardGuard } from './LogDiscardGuard';

/** The Log screen before a save: the four entry modes. */
export function LogEditor({ viewModel }: { viewModel: LogViewModel }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const navigation = useNavigation();
  const { mode, form, keypadStore } = viewModel;

  return (
    <Screen
      isScrollable={false}
      toastEdge="top"
      titleBar={
        <TitleBar
          title={t('title')}
          leading="close"
          actions={
            <>
              <IconButton
                icon="microphone"
                label={t('voice')}
                onPress={() => navigation.navigate('Voice')}
              />
              <IconButton
                icon="camera"
                label={t('camera')}
                onPress={() => navigation.navigate('ReceiptCamera')}
              />
            </>
          }
        />
      }
      footer={
        mode === 'detailed' && (
          <>
            <EntryFormErrorNotice control={form.control} />
            <Button
              label={t('common:save')}
              isLoading={viewModel.isSaving}
              onPress={viewModel.submitForm}
            />
          </>
        )
      }
    >
      <LogDiscardGuard store={keypadStore} control={form.control} />
      <SegmentedControl
        label={t('modes.label')}
        options={LOG_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={viewModel.selectMode}
      />
      {viewModel.hasSaveFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
      {(mode === 'simple' || mode === 'calculator') && (
        <KeypadPanel
          mode={mode}
          store={keypadStore}
          control={form.control}
          onSave={viewModel.saveEntry}
        />
      )}
      {viewModel.isChatMounted && (
        <View style={mode === 'chat' ? styles.chat : styles.hidden}>
          <ChatPanel onUnsavedInputChange={viewModel.setHasChatInput} />
        </View>
      )}
      {mode === 'detailed' && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
          <DetailedForm form={form} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  hidden: { display: 'none' },
  form: { gap: spacing.md, paddingBottom: spacing.lg },
});
