import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-500.css';
import '@fontsource/roboto/latin-700.css';
import React from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createBrowserServices} from '../standIns/browser';
import {DesktopFrame} from './DesktopFrame';
import {installDeviceSimulation} from './deviceSimulation';
import './preview.css';

const MAX_PHONE_WIDTH = 600;

async function renderPreview(container: HTMLElement) {
  const root = createRoot(container);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    root.render(<DesktopFrame apiBaseUrl={__API_BASE_URL__} />);
    return;
  }
  installDeviceSimulation();
  // A phone bundles its fonts; loading them now keeps them available offline.
  await Promise.all([...document.fonts].map(font => font.load()));
  const deviceServices = await createBrowserServices();
  root.render(
    <App deviceServices={deviceServices} apiBaseUrl={__API_BASE_URL__} />,
  );
}

renderPreview(document.getElementById('root')!);
