import type { Dialogs } from '@/lib/services/dialogs';

interface DialogContent {
  title: string;
  message?: string;
  cancelLabel: string;
}

const DIALOG_STYLE =
  'width:270px;padding:20px 0 0;border:0;border-radius:18px;color-scheme:light dark;' +
  'font:15px system-ui;text-align:center';
const BUTTON_STYLE =
  'display:block;width:100%;height:46px;border:0;border-top:1px solid #8884;outline:0;' +
  'background:none;font:17px system-ui;cursor:pointer;';

function createElement(tagName: string, text: string, style: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Resolves to the index of the pressed button. Cancel and Escape give `options.length`. */
function showDialog(
  content: DialogContent,
  options: readonly { label: string; isDestructive?: boolean }[],
): Promise<number> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    const closeDialog = (index: number): void => {
      dialog.remove();
      resolve(index);
    };
    dialog.style.cssText = DIALOG_STYLE;
    dialog.oncancel = () => closeDialog(options.length);
    dialog.append(
      createElement('div', content.title, 'padding:0 16px;font:600 17px system-ui'),
      createElement('div', content.message ?? '', 'padding:6px 16px 16px'),
    );
    [...options, { label: content.cancelLabel }].forEach((option, index) => {
      const color = option.isDestructive ? '#E5372B' : '#1A7AF0';
      const button = createElement('button', option.label, `${BUTTON_STYLE}color:${color}`);
      button.onclick = () => closeDialog(index);
      dialog.append(button);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}

/** Dialogs for the browser preview, where `Alert.alert` does nothing. */
export function createBrowserDialogs(): Dialogs {
  return {
    confirm: async (request) => {
      const option = { label: request.confirmLabel, isDestructive: request.isDestructive };
      return (await showDialog(request, [option])) === 0;
    },
    choose: async (request) => {
      const index = await showDialog(request, request.options);
      return request.options[index]?.value ?? null;
    },
  };
}
