import type { CaptureServices } from '@/platform/capture/types';

import { BrowserDocumentCamera } from './BrowserDocumentCamera';

export function createBrowserCaptureServices(): CaptureServices {
  return { DocumentCamera: BrowserDocumentCamera };
}
