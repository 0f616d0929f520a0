import type { Connectivity } from '@/lib/services/connectivity';

import { ObservableValue } from './observable-value';

export class ConnectivityStandIn extends ObservableValue<boolean> implements Connectivity {
  constructor() {
    super(true);
  }

  async isOnline(): Promise<boolean> {
    return this.value;
  }

  setOnline(isOnline: boolean): void {
    this.setValue(isOnline);
  }
}
