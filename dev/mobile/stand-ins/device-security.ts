import type { AuthenticationResult, DeviceSecurity } from '@/lib/services/device-security';

type BiometricsStatus = Awaited<ReturnType<DeviceSecurity['getBiometricsStatus']>>;

export class DeviceSecurityStandIn implements DeviceSecurity {
  biometricsStatus: BiometricsStatus = 'available';
  /** The result of each prompt. A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'verified';
  promptCount = 0;
  isSwitcherHidden = false;

  async getBiometricsStatus(): Promise<BiometricsStatus> {
    return this.biometricsStatus;
  }

  async authenticate(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    return this.result;
  }

  async setSwitcherHidden(isHidden: boolean): Promise<void> {
    this.isSwitcherHidden = isHidden;
  }
}
