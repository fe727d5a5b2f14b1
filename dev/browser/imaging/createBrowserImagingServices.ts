import type { ImagingServices } from '@/platform/imaging/types';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { ImagingRequest } from './imagingWorker';
import { exposeDevControls } from '../../devControls';

let worker: Worker | undefined;

function getWasmUrl(): string {
  return new URL(Asset.fromModule(canvasKitWasm).uri, window.location.href).href;
}

function sendRequest<Result>(request: ImagingRequest): Promise<Result> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      if ('error' in data) reject(data.error);
      else resolve(data.result);
    };
    worker ??= new Worker(new URL('./imagingWorker', window.location.href));
    worker.postMessage(request, [port2]);
  });
}

export function createBrowserImagingServices(): ImagingServices {
  exposeDevControls({ importDocumentControls: () => import('./documentControls') });
  return {
    loadSkia: async () => (await import('./loadBrowserSkia')).loadBrowserSkia(getWasmUrl()),
    normalizePhoto: (photoUri) => sendRequest({ photoUri }),
    runPageTask: (name, input) => sendRequest({ wasmUrl: getWasmUrl(), name, input }),
  };
}
