import { usePreventRemove } from '@react-navigation/native';
import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import {
  createPhotoTable,
  isSamePage,
  PHOTO_COLUMNS,
  type StatementPage,
} from '@tallypaw/domain/statement/photo-table';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useToday } from '@/hooks/account/use-account';
import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';

import type { OpenStatement } from './import-step';

export interface PhotosStepProps {
  /** Held by the screen, so that they survive a visit to the next step. */
  pages: StatementPage[];
  onPagesChange: (pages: StatementPage[]) => void;
  onOpen: (statement: OpenStatement) => void;
  onBack: () => void;
}

interface PhotosViewModel {
  isCapturing: boolean;
  startCapture: () => void;
  cancelCapture: () => void;
  addPage: (page: StatementPage) => void;
  removePage: (page: StatementPage) => void;
  isOpening: boolean;
  openPages: () => void;
}

export function usePhotosViewModel({
  pages,
  onPagesChange,
  onOpen,
  onBack,
}: PhotosStepProps): PhotosViewModel {
  const { t } = useTranslation('import');
  const { createId } = useServices();
  const { defaultCurrency } = useProfile();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const { showToast } = useToast();
  const [isAddingPage, setIsAddingPage] = useState(false);
  const isCapturing = isAddingPage || pages.length === 0;

  async function createStatement(): Promise<OpenStatement> {
    const table = createPhotoTable(pages, today);
    const mapping = await inferMapping(table, defaultCurrency, PHOTO_COLUMNS);
    const origin = { source: 'photo', fileName: '' } as const;
    return { id: createId(), origin, table, mapping, isMappingRemembered: false, rateInputs: [] };
  }
  const opening = useMutation({ mutationFn: createStatement });

  function cancelCapture(): void {
    if (pages.length === 0) onBack();
    else setIsAddingPage(false);
  }

  function addPage(page: StatementPage): void {
    if (pages.some((other) => isSamePage(other, page)))
      showToast({ message: t('photos.repeated') });
    else onPagesChange([...pages, page]);
    setIsAddingPage(false);
  }

  usePreventRemove(true, async () => {
    if (isCapturing) cancelCapture();
    else if (await confirmDiscard()) onBack();
  });

  return {
    isCapturing,
    startCapture: () => setIsAddingPage(true),
    cancelCapture,
    addPage,
    removePage: (page) => onPagesChange(pages.filter((other) => other !== page)),
    isOpening: opening.isPending,
    openPages: () => opening.mutate(undefined, { onSuccess: onOpen }),
  };
}
