import {
  recallMapping,
  rememberedLayoutsSchema,
  rememberLayout,
} from '@tallypaw/domain/statement/remembered-layouts';
import type { StatementMapping } from '@tallypaw/domain/statement/statement-mapping';
import type { StatementTable } from '@tallypaw/domain/statement/statement-table';

import { useDeviceValue } from '@/hooks/account/use-device-value';

interface RememberedLayoutActions {
  loadMapping: (table: StatementTable) => Promise<StatementMapping | null>;
  saveMapping: (table: StatementTable, mapping: StatementMapping) => Promise<void>;
}

export function useRememberedLayouts(): RememberedLayoutActions {
  const [storedLayouts, setLayouts] = useDeviceValue('importLayouts', rememberedLayoutsSchema);
  const layouts = storedLayouts ?? [];
  return {
    loadMapping: (table) => recallMapping(layouts, table),
    saveMapping: (table, mapping) => setLayouts(rememberLayout(layouts, table, mapping)),
  };
}
