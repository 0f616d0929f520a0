import { MAX_FILE_NAME_LENGTH } from '@tallypaw/domain/documents/import-batch';
import { inferMapping } from '@tallypaw/domain/statement/infer-mapping';
import { needsPeriodEnd } from '@tallypaw/domain/statement/missing-year';
import { assertStatementSize } from '@tallypaw/domain/statement/statement-error';
import { readStatementTable } from '@tallypaw/domain/statement/statement-table';
import { maskCardNumbers } from '@tallypaw/domain/text/mask-card-numbers';
import { useMutation } from '@tanstack/react-query';

import { useIsOnline, useProfile, useToday } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import type { PickedDocument } from '@/lib/services/document-picker';

import type { OpenStatement } from './import-step';
import { useImportLabels } from './use-import-labels';
import { useRememberedLayouts } from './use-remembered-layouts';

interface SourceViewModel {
  isOnline: boolean;
  isReading: boolean;
  errorMessage: string | null;
  pickFile: () => void;
}

async function readAndDiscard(document: PickedDocument): Promise<Uint8Array> {
  try {
    assertStatementSize(document.byteCount);
    return await document.readBytes();
  } finally {
    document.discard();
  }
}

export function useSourceViewModel(onOpen: (statement: OpenStatement) => void): SourceViewModel {
  const { documentPicker, createId } = useServices();
  const { defaultCurrency } = useProfile();
  const today = useToday();
  const isOnline = useIsOnline();
  const { loadMapping } = useRememberedLayouts();
  const { formatFileError } = useImportLabels();

  async function openDocument(document: PickedDocument): Promise<OpenStatement> {
    const fileTable = await readStatementTable(await readAndDiscard(document));
    const table = needsPeriodEnd(fileTable) ? { ...fileTable, periodEnd: today } : fileTable;
    const rememberedMapping = await loadMapping(table);
    return {
      id: createId(),
      origin: {
        source: 'csv',
        fileName: maskCardNumbers(document.name).slice(0, MAX_FILE_NAME_LENGTH),
      },
      table,
      mapping: rememberedMapping ?? (await inferMapping(table, defaultCurrency)),
      isMappingRemembered: rememberedMapping !== null,
      rateInputs: [],
    };
  }

  const opening = useMutation({ mutationFn: openDocument, onSuccess: onOpen });
  const picking = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: (document) => {
      if (document) opening.mutate(document);
    },
  });
  const error = picking.error ?? opening.error;

  return {
    isOnline,
    isReading: opening.isPending,
    errorMessage: error && formatFileError(error),
    pickFile: () => picking.mutate(),
  };
}
