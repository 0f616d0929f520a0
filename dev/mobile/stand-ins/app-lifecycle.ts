import type { AppLifecycle, LifecycleState } from '@/lib/services/app-lifecycle';

import { ObservableValue } from './observable-value';

export class AppLifecycleStandIn extends ObservableValue<LifecycleState> implements AppLifecycle {
  constructor() {
    super('active');
  }

  getState(): LifecycleState {
    return this.value;
  }

  setState(state: LifecycleState): void {
    this.setValue(state);
  }
}
