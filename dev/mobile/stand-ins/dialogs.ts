import type { ChoiceRequest, ConfirmRequest, Dialogs } from '@/lib/services/dialogs';

interface DialogsStandIn extends Dialogs {
  /** Every dialog shown so far, oldest first. */
  requests: (ConfirmRequest | ChoiceRequest)[];
  /** Queues the label of the button to press in the next dialog. The default is Cancel. */
  answerNextWith(label: string): void;
}

export function createDialogsStandIn(): DialogsStandIn {
  const requests: DialogsStandIn['requests'] = [];
  const queuedLabels: string[] = [];
  return {
    requests,
    answerNextWith: (label) => {
      queuedLabels.push(label);
    },
    confirm: async (request) => {
      requests.push(request);
      return queuedLabels.shift() === request.confirmLabel;
    },
    choose: async (request) => {
      requests.push(request);
      const label = queuedLabels.shift();
      return request.options.find((option) => option.label === label)?.value ?? null;
    },
  };
}
