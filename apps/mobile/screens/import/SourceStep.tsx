import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportHistory } from '@/components/import/ImportHistory';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import type { OpenStatement } from '@/hooks/import/import-step';
import { IMPORT_LIMITS } from '@/hooks/import/use-import-labels';
import { useSourceViewModel } from '@/hooks/import/use-source-view-model';
import { accents, spacing } from '@/theme/tokens';

interface SourceStepProps {
  onOpen: (statement: OpenStatement) => void;
  onPhotograph: () => void;
}

export function SourceStep({ onOpen, onPhotograph }: SourceStepProps): ReactElement {
  const { t } = useTranslation('import');
  const { isOnline, isReading, errorMessage, pickFile } = useSourceViewModel(onOpen);
  const titleBar = <TitleBar title={t('title')} leading="back" />;

  if (isReading) {
    return (
      <Screen titleBar={titleBar}>
        <LoadingState message={t('source.reading')} />
      </Screen>
    );
  }
  return (
    <Screen titleBar={titleBar}>
      <View style={styles.introduction}>
        <EmptyState
          mood={errorMessage ? 'concern' : undefined}
          icon="import"
          title={t('source.heading')}
          message={t('source.message')}
        />
      </View>
      {errorMessage !== null && (
        <Banner tone="negative" title={t('fileError.title')} message={errorMessage} />
      )}
      <ListSection footer={t('source.footer', IMPORT_LIMITS)}>
        <ListRow
          title={t('source.csv')}
          subtitle={t('source.csvHint')}
          icon="table"
          iconColor={accents.green}
          accessory="chevron"
          onPress={pickFile}
        />
        <ListRow
          title={t('source.photo')}
          subtitle={t(isOnline ? 'source.photoHint' : 'source.photoOffline')}
          icon="camera"
          iconColor={accents.blue}
          accessory="chevron"
          onPress={onPhotograph}
        />
      </ListSection>
      <ImportHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.lg },
});
