import { t } from 'i18next';

import type { AppServices } from '@/platform/services';
import { requestChoice } from '@/store/choiceStore';
import { showSnackbar, showToast } from '@/store/messageStore';

import { runWithSystemUi } from '../systemUi';
import { runExclusiveTransfer } from './runExclusiveTransfer';
import { shareFiles, type ShareOptions } from './shareFiles';
import { type OutgoingFile, runWithTemporaryDirectory } from './temporaryFiles';

type SaveServices = Pick<AppServices, 'files' | 'gallery' | 'openShareSheet'>;

interface SaveOptions<File> extends ShareOptions {
  /** Returns the confirmation for `savedCount` files. */
  describeSuccess?(savedCount: number): string;
  /** Returns a sentence that names `failedFiles`. */
  describeFailure?(failedFiles: File[]): string;
}

/** Saves in order and continues after a failure. Each temporary file is deleted before the next is written. */
async function saveEachFile<File extends OutgoingFile>(
  { files, gallery }: SaveServices,
  outgoingFiles: File[],
  signal?: AbortSignal,
) {
  const failedFiles: File[] = [];
  let savedCount = 0;
  for (const file of outgoingFiles) {
    if (signal?.aborted) break;
    await runWithTemporaryDirectory(files, async (directory) => {
      const stagedFile = await directory.stageFile(file);
      if (signal?.aborted) return;
      await gallery.saveImage(stagedFile);
      savedCount++;
    }).catch(() => failedFiles.push(file));
  }
  return { savedCount, failedFiles };
}

async function saveWithRetry<File extends OutgoingFile>(
  services: SaveServices,
  outgoingFiles: File[],
  {
    signal,
    describeFailure,
    describeSuccess = (count) => t('export.savedImages', { count }),
  }: SaveOptions<File>,
): Promise<boolean> {
  const totalCount = outgoingFiles.length;
  let pendingFiles = outgoingFiles;
  let savedCount = 0;
  while (pendingFiles.length > 0) {
    const attempt = await saveEachFile(services, pendingFiles, signal);
    savedCount += attempt.savedCount;
    if (attempt.failedFiles.length === 0 || signal?.aborted) break;
    const choice = await requestChoice({
      title: savedCount > 0 ? t('export.savedPartly', { savedCount, totalCount }) : t('export.saveFailed'),
      message: [describeFailure?.(attempt.failedFiles), t('export.storageHint')].filter(Boolean).join('\n'),
      choices: [{ label: t('common.retry'), value: 'retry' }],
    });
    pendingFiles = choice === 'retry' ? attempt.failedFiles : [];
  }
  if (savedCount > 0) showToast(describeSuccess(savedCount));
  return savedCount === totalCount;
}

/** Explains the refused permission. Resolves to true when the user chooses to share instead. */
async function offerPermissionAlternatives({ gallery }: SaveServices): Promise<boolean> {
  const choice = await requestChoice({
    title: t('export.permissionTitle'),
    message: t('export.permissionMessage'),
    choices: [
      { label: t('common.openSettings'), value: 'settings' },
      { label: t('export.shareInstead'), value: 'share', variant: 'secondary' },
    ],
  });
  if (choice === 'settings') await runWithSystemUi(() => gallery.openPermissionSettings());
  return choice === 'share';
}

/**
 * Saves images to the gallery and shows every outcome to the user. Never rejects. Resolves to true when all
 * files were saved, or were shared after a refused permission.
 */
export async function saveFilesToGallery<File extends OutgoingFile>(
  services: SaveServices,
  outgoingFiles: File[],
  options: SaveOptions<File> = {},
): Promise<boolean> {
  let shouldShare = false;
  const isSaved = await runExclusiveTransfer(async () => {
    const hasAccess = await runWithSystemUi(() => services.gallery.requestWriteAccess());
    if (hasAccess) return saveWithRetry(services, outgoingFiles, options);
    shouldShare = await offerPermissionAlternatives(services);
    return false;
  }).catch(() => {
    showSnackbar({ message: t('export.saveFailed') });
    return false;
  });
  return shouldShare ? shareFiles(services, outgoingFiles, options) : isSaved;
}
