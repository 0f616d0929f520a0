export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

interface DialogOption<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface ChoiceRequest<Value extends string = string> {
  title: string;
  message?: string;
  /** Exactly two, because an Android alert holds three buttons including Cancel. */
  options: readonly [DialogOption<Value>, DialogOption<Value>];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(request: ConfirmRequest): Promise<boolean>;
  /** Resolves to null when the user cancels or dismisses the dialog. */
  choose<Value extends string>(request: ChoiceRequest<Value>): Promise<Value | null>;
}
