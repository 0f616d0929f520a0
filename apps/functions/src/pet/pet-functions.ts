import type { Callable } from '../callable/define-callable';
import type { FunctionDependencies } from '../dependencies';

export function createPetFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  return {};
}
