import { executePageTask, type PageTaskInputs, type PageTaskName } from '@/imaging/page/pageTasks';

import { loadBrowserSkia } from './loadBrowserSkia';
import { normalizeBrowserPhoto } from './normalizeBrowserPhoto';

export type ImagingRequest =
  { photoUri: string } | { wasmUrl: string; name: PageTaskName; input: PageTaskInputs[PageTaskName] };

async function handleRequest(request: ImagingRequest): Promise<unknown> {
  if ('photoUri' in request) return normalizeBrowserPhoto(request.photoUri);
  return executePageTask(await loadBrowserSkia(request.wasmUrl), request.name, request.input);
}

self.onmessage = ({ data, ports: [replyPort] }: MessageEvent<ImagingRequest>) => {
  handleRequest(data).then(
    (result) => replyPort.postMessage({ result }),
    (error) => replyPort.postMessage({ error }),
  );
};
