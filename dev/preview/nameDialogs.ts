/**
 * Names each dialog after its heading. The element exists only in react-native-web's Modal, and
 * the sheet library passes it no accessible name.
 */
export function nameDialogs(): void {
  const observer = new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[role=dialog]')) {
      dialog.ariaLabel = dialog.querySelector('[role=heading]')?.textContent ?? null;
    }
  });
  observer.observe(document.body, {subtree: true, childList: true, attributeFilter: ['role']});
}
