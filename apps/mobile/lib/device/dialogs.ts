import { ActionSheetIOS, Alert, Platform } from 'react-native';

import type { ChoiceRequest, ConfirmRequest, Dialogs } from '@/lib/services/dialogs';

function showConfirmAlert(request: ConfirmRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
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

function showChoiceAlert<Value extends string>({
  title,
  message,
  options,
  cancelLabel,
}: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, onPress: () => resolve(null) },
        ...options.map((option) => ({ text: option.label, onPress: () => resolve(option.value) })),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

export const deviceDialogs: Dialogs = {
  confirm: showConfirmAlert,
  choose: Platform.OS === 'ios' ? showActionSheet : showChoiceAlert,
};
