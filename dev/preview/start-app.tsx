import { registerRootComponent } from 'expo';

import { App } from '@/App';

import type { PreviewControls } from '../stand-ins/preview-controls';
import { createPreviewServices } from '../stand-ins/preview-services';
import type { PreviewSeed } from './window-globals';

async function applySeed(controls: PreviewControls, seed: PreviewSeed): Promise<void> {
  controls.setClockOverride(seed.clockOverride);
  for (const permission of seed.deniedPermissions) controls.setPermissionDenied(permission, true);
  await controls.replaceAllData(seed.data);
}

export async function startApp(): Promise<void> {
  document.body.classList.toggle('preview-framed', window.parent !== window);
  const { services, controls } = createPreviewServices();
  window.previewControls = controls;

  const seed = await window.takePreviewSeed?.();
  if (seed) await applySeed(controls, seed);
  registerRootComponent(() => <App services={services} />);
}
