/** Replaces the app with a line of text. */
export function showPreviewMessage(message: string): void {
  const paragraph = Object.assign(document.createElement('p'), {
    className: 'preview-message',
    textContent: message,
  });
  document.getElementById('root')?.replaceChildren(paragraph);
}
