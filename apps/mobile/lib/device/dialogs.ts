import { ActionSheetIOS, Alert, Platform, type AlertButton } from 'react-native';

import type { ChoiceRequest, ConfirmRequest, Dialogs } from '@/lib/services/dialogs';

/** The options may be one or two: an Android alert holds three buttons including Cancel. */
type AlertRequest<Value extends string> = Omit<ChoiceRequest<Value>, 'options'> & {
  options: readonly ChoiceRequest<Value>['options'][number][];
};

function showAlert<Value extends string>(request: AlertRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const buttons = request.options.map(({ value, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(
      request.title,
      request.message,
      [{ text: request.cancelLabel, style: 'cancel', onPress: () => resolve(null) }, ...buttons],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

async function showConfirmAlert(request: ConfirmRequest): Promise<boolean> {
  const { confirmLabel: label, isDestructive } = request;
  const options = [{ value: 'confirm', label, isDestructive }];
  return (await showAlert({ ...request, options })) !== null;
}

function showActionSheet<Value extends string>({
  title,
  message,
  options,
  cancelLabel,
}: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...options.map((option) => option.label), cancelLabel],
        cancelButtonIndex: options.length,
        destructiveButtonIndex: options.flatMap((option, index) =>
          option.isDestructive ? [index] : [],
        ),
      },
      (index) => resolve(options[index]?.value ?? null),
    );
  });
}

export const deviceDialogs: Dialogs = {
  confirm: showConfirmAlert,
  choose: Platform.OS === 'ios' ? showActionSheet : showAlert,
};
