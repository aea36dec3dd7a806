import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './preview/createPreviewServices';
import { mountDevPanel } from './preview/panel/DevPanel';

const services = createPreviewServices();

declare global {
  interface Window {
    /** The device fakes, for Playwright and the browser console. */
    previewServices: typeof services;
  }
}
window.previewServices = services;

registerRootComponent(() => <App services={services} />);

if (new URLSearchParams(window.location.search).get('panel') !== 'hidden') mountDevPanel(services);
