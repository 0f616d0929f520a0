import type {
  CallableContract,
  ContractReason,
  ContractResponse,
} from '@tallypaw/domain/callable/contract';
import type { Locator, Page } from 'playwright-core';

import { INBOX_URL } from '../../local-stack';
import { createSignInToken, type SeededUser } from '../seed/seed-account';
import type { InboxMessage } from '../stack/mail-inbox-page';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const PRESSABLE_ROLES = ['tab', 'radio', 'checkbox', 'switch', 'link', 'menuitem'] as const;

/** Operates the browser preview as a user would, and controls what the server answers. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async signIn(user: SeededUser): Promise<void> {
    const token = await createSignInToken(user);
    await this.page.evaluate((value) => window.preview.services.auth.signInWithToken(value), token);
  }

  /** Returns the newest code that the local inbox holds for `email`. */
  async readSignInCode(email: string): Promise<string> {
    const messages = (await (await fetch(`${INBOX_URL}/messages`)).json()) as InboxMessage[];
    const code = messages.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`The inbox holds no code for ${email}`);
    return code;
  }

  /** Opens a stack route. Open a tab with `press`. */
  async navigate(name: string, params?: object): Promise<void> {
    await this.page.evaluate(
      (payload) => window.preview.navigation.dispatch({ type: 'NAVIGATE', payload }),
      { name, params },
    );
  }

  /** Presses the topmost control with this accessible name. A string must match all of it. */
  async press(name: string | RegExp): Promise<void> {
    const findByRole = (role: 'button' | (typeof PRESSABLE_ROLES)[number]): Locator =>
      this.page.getByRole(role, { name, exact: true });
    const controls = PRESSABLE_ROLES.reduce(
      (locator, role) => locator.or(findByRole(role)),
      findByRole('button'),
    );
    await controls.last().click();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    const element = this.page.getByText(text).filter({ visible: true }).last();
    await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  }

  async setOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  /** Leaves calls of `contract` unanswered, which shows a loading state. */
  async stallCalls(contract: CallableContract): Promise<void> {
    await this.page.route(`**/${contract.name}`, () => undefined);
  }

  /** Refuses calls of `contract` for `reason`, or without one fails them as a server error. */
  async failCalls<Contract extends CallableContract>(
    contract: Contract,
    reason?: ContractReason<Contract>,
  ): Promise<void> {
    const error = { status: 'INTERNAL', details: { reason } };
    await this.page.route(`**/${contract.name}`, (route) =>
      route.fulfill({ status: 500, headers: CORS_HEADERS, json: { error } }),
    );
  }

  async answerCalls<Contract extends CallableContract>(
    contract: Contract,
    result: ContractResponse<Contract>,
  ): Promise<void> {
    await this.page.route(`**/${contract.name}`, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { result } }),
    );
  }
}
