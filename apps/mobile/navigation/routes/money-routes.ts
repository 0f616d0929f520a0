import { BuildBudgetScreen } from '@/screens/budget/BuildBudgetScreen';
import { EditBudgetScreen } from '@/screens/budget/EditBudgetScreen';
import { ModelBudgetScreen } from '@/screens/budget/ModelBudgetScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { TipsScreen } from '@/screens/tips/TipsScreen';

const modalOptions = { presentation: 'modal' } as const;

export const moneyRoutes = {
  Tips: TipsScreen,
  Export: { screen: ExportScreen, options: modalOptions },
  EditBudget: { screen: EditBudgetScreen, options: modalOptions },
  BuildBudget: { screen: BuildBudgetScreen, options: modalOptions },
  ModelBudget: { screen: ModelBudgetScreen, options: modalOptions },
};
