import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

interface EditorScreenProps {
  title: string;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Pinned below the form, for a message that must not scroll out of view. */
  notice?: ReactNode;
  onSave: () => void;
  children: ReactNode;
}

/** A modal form with round close and confirm buttons. */
export function EditorScreen({
  title,
  isSaving,
  hasSaveFailed,
  notice,
  onSave,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation('common');
  const saveButton = (
    <IconButton
      icon="check"
      variant="primary"
      label={t('save')}
      isLoading={isSaving}
      onPress={onSave}
    />
  );
  return (
    <Screen
      titleBar={<TitleBar title={title} leading="close" actions={saveButton} />}
      footer={hasSaveFailed ? <Banner tone="negative" message={t('saveFailed')} /> : notice}
    >
      {children}
    </Screen>
  );
}
