import type { AppDriver } from './app-driver';

/** Hatches and names the pet, and accepts the defaults until step `stepNumber` shows. */
export async function openOnboardingStep(app: AppDriver, stepNumber: number): Promise<void> {
  await app.press('Hatch the egg');
  await app.fill('Name', 'Miso');
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber += 1) {
    await app.press('Continue');
    await app.waitForText(`${nextNumber} of`);
  }
}
