import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';

interface EditorSheetProps {
  title: string;
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that edits one part of the receipt, and asks before it drops typed changes. */
export function EditorSheet({
  title,
  isDirty,
  onSubmit,
  onClose,
  children,
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => void requestClose()}
      action={<IconButton icon="check" variant="primary" label={t('done')} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  );
}
