import { t } from 'i18next';

import { type ExportDestination, MAX_PDF_BYTE_COUNT } from '@/domain/export/exportOptions';
import { formatPageRanges } from '@/domain/export/formatPageRanges';
import type { ShareSheetOptions, SharingServices, StagedFile } from '@/platform/sharing/types';
import { requestChoice } from '@/store/choiceStore';
import { showSnackbar } from '@/store/messageStore';

import { loadDocument } from '../documents/documents';
import type { DocumentServices } from '../documents/types';
import { saveFilesToGallery } from '../sharing/saveFilesToGallery';
import { shareFiles, type ShareOptions, stageAndSendFiles } from '../sharing/shareFiles';
import { runWithSystemUi } from '../systemUi';
import { createImageFiles, createPdfFile, type ExportJob } from './createExportFiles';
import { formatByteCount } from './formatByteCount';

type ExportServices = DocumentServices & SharingServices;
type AnchoredJob = ExportJob & Pick<ShareSheetOptions, 'anchor'>;

export interface ExportRequest extends Omit<AnchoredJob, 'document' | 'pages'> {
  documentId: string;
  destination: ExportDestination;
  excludedPageIds?: ReadonlySet<string>;
}

function getShareOptions({ document, anchor, signal, onProgress }: AnchoredJob): ShareOptions {
  return { title: document.title, anchor, signal, onStaged: () => onProgress?.(null) };
}

function savePages(services: ExportServices, job: AnchoredJob): Promise<boolean> {
  return saveFilesToGallery(services, createImageFiles(services, job), {
    ...getShareOptions(job),
    describeSuccess: (count) => t('export.savedPages', { count }),
    describeFailure: (failedFiles) =>
      t('export.failedPages', {
        count: failedFiles.length,
        pageRanges: formatPageRanges(failedFiles.map((file) => file.pageNumber)),
      }),
  });
}

async function sharePages(services: ExportServices, job: AnchoredJob): Promise<boolean> {
  const { format, size } = job.options;
  const storedByteCount = job.pages.reduce((sum, page) => sum + (page.render?.byteCount ?? 0), 0);
  // The byte limit of each reduced size keeps the longest document below the PDF limit.
  if (format === 'pdf' && size === 'full' && storedByteCount > MAX_PDF_BYTE_COUNT) {
    showSnackbar({ message: t('export.pdfTooLarge', { maxSize: formatByteCount(MAX_PDF_BYTE_COUNT) }) });
    return false;
  }
  const files = format === 'pdf' ? [createPdfFile(services, job)] : createImageFiles(services, job);
  return shareFiles(services, files, getShareOptions(job));
}

/** Sends Full JPEG pages. `job.options` applies only to the PDF that is offered when the app is absent. */
async function sendPagesToCompanion(services: ExportServices, job: AnchoredJob): Promise<boolean> {
  const { companionApp } = services;
  const imageJob: AnchoredJob = { ...job, options: { ...job.options, format: 'jpeg', size: 'full' } };
  if (!companionApp) return sharePages(services, imageJob);

  let isInstalled = true;
  const sendImages = async (stagedFiles: StagedFile[]) => {
    isInstalled = await companionApp.sendImages(stagedFiles, job.document.title);
    return isInstalled;
  };
  const imageFiles = createImageFiles(services, imageJob);
  const isSent = await stageAndSendFiles(services, imageFiles, sendImages, getShareOptions(job));
  if (isInstalled) return isSent;

  const choice = await requestChoice({
    title: t('export.companionMissingTitle'),
    message: t('export.companionMissingMessage'),
    choices: [
      { label: t('export.getCompanion'), value: 'store' },
      { label: t('export.shareAsPdf'), value: 'pdf', variant: 'secondary' },
    ],
  });
  if (choice === 'store') {
    await runWithSystemUi(() => companionApp.openStorePage()).catch(() =>
      showSnackbar({ message: t('export.storeFailed') }),
    );
  }
  return choice === 'pdf' && sharePages(services, { ...job, options: { ...job.options, format: 'pdf' } });
}

const EXPORTERS = { gallery: savePages, share: sharePages, companion: sendPagesToCompanion };

/**
 * Exports the current pages of a document and shows every outcome to the user. Never rejects. Resolves to
 * true when all requested pages were saved or passed to another app.
 */
export async function exportPages(
  services: ExportServices,
  { documentId, destination, excludedPageIds, ...job }: ExportRequest,
): Promise<boolean> {
  const document = await loadDocument(services, documentId).catch(() => null);
  const pages = document?.pages.filter((page) => !excludedPageIds?.has(page.id)) ?? [];
  if (!document || pages.length === 0) {
    showSnackbar({ message: t('export.pagesMissing') });
    return false;
  }
  return EXPORTERS[destination](services, { ...job, document, pages });
}
