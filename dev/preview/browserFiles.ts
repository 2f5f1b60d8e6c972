import {fromBase64} from '@exodus/bytes/base64.js';
import type {NamedBytes} from '../fakes/fakeDevice';

/** Opens the browser's file chooser. Resolves to an empty array on cancel. */
export async function chooseFiles(): Promise<NamedBytes[]> {
  const input = Object.assign(document.createElement('input'), {type: 'file', multiple: true});
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async file => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadFile(name: string, base64: string): void {
  const href = URL.createObjectURL(new Blob([fromBase64(base64)], {type: 'application/x-subrip'}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}
