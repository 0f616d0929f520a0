import { ImportScreen } from '@/screens/import/ImportScreen';

export const importRoutes = {
  Import: ImportScreen,
};
