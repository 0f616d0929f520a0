import { BudgetScreen } from '@/screens/budget/BudgetScreen';
import { BuildBudgetScreen } from '@/screens/budget/BuildBudgetScreen';
import { EditBudgetScreen } from '@/screens/budget/EditBudgetScreen';
import { ModelBudgetScreen } from '@/screens/budget/ModelBudgetScreen';

import { buildBudget } from './build-documents';
import { createTestServices, renderScreen } from './render-screen';

const ROUTES = {
  EditBudget: EditBudgetScreen,
  BuildBudget: BuildBudgetScreen,
  ModelBudget: ModelBudgetScreen,
};

export const JANUARY_BUDGET = buildBudget({
  month: '2026-01',
  overallLimitMinor: 100_000,
  categoryLimits: { groceries: 40_000 },
});

/** Renders the Budget tab on 22 March 2026. Every function call resolves to `response`. */
export function renderBudget(seed = {}, response = undefined) {
  const services = createTestServices();
  services.clock.setTime('2026-03-22T12:00');
  if (response) services.functions.call.mockResolvedValue(response);
  return renderScreen(<BudgetScreen />, { seed, services, routes: ROUTES });
}
