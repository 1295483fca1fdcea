import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../src/root/App';

import { createPreviewAdapters } from './adapters/createPreviewAdapters';

const MAX_PHONE_WIDTH = 500;

const adapters = createPreviewAdapters();
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;

function PreviewRoot(): ReactNode {
  // Inside a frame, the window dimensions that the app reads are those of a phone.
  if (isWideWindow) return <iframe title="Dental Desk" src={window.location.href} />;
  return <App adapters={adapters} />;
}

registerRootComponent(PreviewRoot);
