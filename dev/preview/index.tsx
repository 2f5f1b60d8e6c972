import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {nameDialogs} from './nameDialogs';
import {PhoneFrame} from './PhoneFrame';
import {createPreviewServices} from './previewServices';
import {reloadOnChange} from './reloadOnChange';

/** Larger than a phone in either orientation, and wider than a tablet in portrait. */
const wideWindow = matchMedia('(min-width: 960px) and (min-height: 560px)');

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const isFramed = window.parent !== window;
  if (!isFramed) wideWindow.addEventListener('change', () => location.reload());
  if (!isFramed && __DEV__) reloadOnChange();

  if (wideWindow.matches && !isFramed) {
    root.render(<PhoneFrame />);
    return;
  }
  const services = await createPreviewServices();
  window.previewServices = services;
  nameDialogs();
  const hasCatalog = !new URLSearchParams(location.search).has('no-catalog');
  root.render(<App services={hasCatalog ? services : {...services, catalog: null}} />);
}

void startPreview();
