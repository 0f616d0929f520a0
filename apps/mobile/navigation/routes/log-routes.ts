import { EditEntryScreen } from '@/screens/log/EditEntryScreen';
import { LogScreen } from '@/screens/log/LogScreen';
import { SavedScreen } from '@/screens/log/SavedScreen';

const options = { presentation: 'modal' } as const;

export const logRoutes = {
  EditEntry: { screen: EditEntryScreen, options },
  Log: { screen: LogScreen, options },
  Saved: { screen: SavedScreen, options },
};
