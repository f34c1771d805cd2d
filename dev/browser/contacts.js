import { SAMPLE_CONTACTS } from '../fakes/contacts';

const DIALOG_STYLE = `color-scheme: light dark; width: 260px; padding: 16px; border: 1px solid GrayText;
  border-radius: 16px; font: 16px system-ui, sans-serif`;
const BUTTON_STYLE = `display: block; width: 100%; min-height: 44px; margin-top: 8px; border: 0; border-radius: 10px;
  font: inherit; cursor: pointer`;

const CHOICES = [
  ...SAMPLE_CONTACTS.map((contact) => ({ label: contact.name, result: { status: 'picked', contact } })),
  { label: 'Deny access', result: { status: 'denied' } },
  { label: 'Cancel', result: { status: 'cancelled' } },
];

function createDialog() {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Sample contacts';
  dialog.style.cssText = DIALOG_STYLE;
  dialog.append('Sample contacts');
  for (const { label } of CHOICES) {
    const button = document.createElement('button');
    button.textContent = label;
    button.style.cssText = BUTTON_STYLE;
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  return dialog;
}

/** Stands in for the system contact picker with a modal list of sample contacts. Escape cancels it. */
export function createBrowserContacts() {
  return {
    pickContact: () =>
      new Promise((resolve) => {
        const dialog = createDialog();
        dialog.addEventListener('close', () => {
          dialog.remove();
          resolve(CHOICES.find(({ label }) => label === dialog.returnValue)?.result ?? { status: 'cancelled' });
        });
        document.body.append(dialog);
        dialog.showModal();
      }),
  };
}
