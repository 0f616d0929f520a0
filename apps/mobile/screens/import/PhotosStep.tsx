import { readStatementPhotoContract } from '@tallypaw/domain/recognition/recognition-contracts';
import type { StatementPage } from '@tallypaw/domain/statement/photo-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '@/components/photo/PhotoCapture';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePhotosViewModel, type PhotosStepProps } from '@/hooks/import/use-photos-view-model';
import { useServices } from '@/hooks/use-services';
import { accents } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export function PhotosStep(props: PhotosStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { colors } = useTheme();
  const { functions } = useServices();
  const viewModel = usePhotosViewModel(props);
  const { pages } = props;

  if (viewModel.isCapturing) {
    return (
      <PhotoCapture<StatementPage & { status: 'read' }>
        subject="statement"
        readPhoto={(request) => functions.call(readStatementPhotoContract, request)}
        onRead={viewModel.addPage}
        alternative={{
          label: t(pages.length === 0 ? 'photos.useFile' : 'photos.backToPages'),
          onPress: viewModel.cancelCapture,
        }}
      />
    );
  }
  return (
    <Screen
      titleBar={<TitleBar title={t('photos.title')} leading="back" />}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={viewModel.isOpening}
          onPress={viewModel.openPages}
        />
      }
    >
      <ListSection footer={t('photos.footer')}>
        {pages.map((page, index) => (
          <ListRow
            key={index}
            title={t('photos.page', { number: index + 1 })}
            subtitle={t('photos.summary', {
              count: page.rows.length,
              start: page.rows[0]?.dateText,
              end: page.rows.at(-1)?.dateText,
            })}
            icon="document"
            iconColor={accents.green}
            trailing={
              <IconButton
                icon="minusCircle"
                color={colors.negative}
                variant="plain"
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => viewModel.removePage(page)}
              />
            }
          />
        ))}
        <ListRow
          title={t('photos.add')}
          icon="camera"
          tone="action"
          onPress={viewModel.startCapture}
        />
      </ListSection>
    </Screen>
  );
}
