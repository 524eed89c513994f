/** Shows `text` in a modal that represents another app, and resolves when it is closed. */
export function showDialog(title: string, text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText =
    'width: 340px; margin: auto; padding: 20px; border-radius: 24px; font: 14px/1.5 poppins-regular, sans-serif';

  function appendElement(tagName: 'h2' | 'p' | 'button', textContent: string, cssText: string) {
    const element = dialog.appendChild(document.createElement(tagName));
    element.textContent = textContent;
    element.style.cssText = cssText;
    return element;
  }
  appendElement('h2', title, 'font: 17px poppins-semibold, sans-serif');
  appendElement('p', text, 'margin: 12px 0; white-space: pre-wrap; overflow-wrap: anywhere');
  const closeButton = appendElement(
    'button',
    'Return to Kafila',
    'width: 100%; padding: 12px; border-radius: 16px; background: #0F172A; color: white',
  );
  closeButton.onclick = () => dialog.close();

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
