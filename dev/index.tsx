import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './preview/createPreviewServices';
import { setReportedFontScale } from './preview/fontScale';
import { mountDevPanel } from './preview/panel/DevPanel';

const services = createPreviewServices();

declare global {
  interface Window {
    /** The device fakes, for Playwright and the browser console. */
    previewServices: typeof services;
    /** Undefined on the server's pages, which Playwright also opens. */
    setReportedFontScale?: typeof setReportedFontScale;
  }
}
window.previewServices = services;
window.setReportedFontScale = setReportedFontScale;

registerRootComponent(() => <App services={services} />);

if (new URLSearchParams(window.location.search).get('panel') !== 'hidden') mountDevPanel(services);
