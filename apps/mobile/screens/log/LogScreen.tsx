import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogEditor } from '@/components/log/LogEditor';
import { SavedView } from '@/components/log/SavedView';
import { useLogViewModel } from '@/hooks/log/use-log-view-model';

type LogScreenProps = StaticScreenProps<{ copyEntryId?: string } | undefined>;

export function LogScreen({ route }: LogScreenProps): ReactElement {
  const viewModel = useLogViewModel(route.params?.copyEntryId);
  return viewModel.savedEntryId === null ? (
    <LogEditor viewModel={viewModel} />
  ) : (
    <SavedView
      entryId={viewModel.savedEntryId}
      onUndone={viewModel.resumeEditing}
      onLogAnother={viewModel.startNewEntry}
    />
  );
}
