import dayjs from 'dayjs';

import type { GeneratorType } from '@/domain/generator/types';
import { renderQrPng } from '@/imaging/qr/renderQrPng';
import type { AppServices } from '@/platform/services';
import type { OutgoingFile } from '@/services/sharing/temporaryFiles';

/** The file name holds only the type and the time, because any field can be a secret. */
export function createQrCodeFile(
  services: Pick<AppServices, 'loadSkia'>,
  type: GeneratorType,
  payload: string,
): OutgoingFile {
  return {
    name: `qr-${type}-${dayjs().format('YYYY-MM-DD-HHmmss')}.png`,
    mimeType: 'image/png',
    content: async () => renderQrPng(await services.loadSkia(), payload),
  };
}
