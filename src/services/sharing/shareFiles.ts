import { t } from 'i18next';

import type { AppServices } from '@/platform/services';
import type { ShareSheetOptions, StagedFile } from '@/platform/sharing/types';
import { showSnackbar } from '@/store/messageStore';

import { runWithSystemUi } from '../systemUi';
import { runExclusiveTransfer } from './runExclusiveTransfer';
import { type OutgoingFile, runWithTemporaryDirectory } from './temporaryFiles';

export interface ShareOptions extends ShareSheetOptions {
  /** Aborting stops the transfer after the file that is being written. */
  signal?: AbortSignal;
  /** Runs when every file is written, just before the other app or the share sheet opens. */
  onStaged?(): void;
}

/**
 * Writes every file and passes them to `sendFiles` together. Shows a failure to the user and never rejects.
 * Resolves to false when nothing was sent, in which case no file remains.
 */
export function stageAndSendFiles(
  { files }: Pick<AppServices, 'files'>,
  outgoingFiles: OutgoingFile[],
  sendFiles: (stagedFiles: StagedFile[]) => Promise<boolean>,
  { signal, onStaged }: ShareOptions,
): Promise<boolean> {
  return runExclusiveTransfer(() =>
    runWithTemporaryDirectory(files, async (directory) => {
      const stagedFiles: StagedFile[] = [];
      try {
        for (const file of outgoingFiles) {
          stagedFiles.push(await directory.stageFile(file));
          if (signal?.aborted) return false;
        }
        onStaged?.();
        return await directory.retainWhenSent(() => runWithSystemUi(() => sendFiles(stagedFiles)));
      } catch {
        if (signal?.aborted) return false;
        const isStaged = stagedFiles.length === outgoingFiles.length;
        showSnackbar({ message: isStaged ? t('export.sendFailed') : t('export.prepareFailed') });
        return false;
      }
    }),
  );
}

/** Opens one share sheet with `outgoingFiles`. Never rejects. Resolves to true when the user chose a target. */
export async function shareFiles(
  services: Pick<AppServices, 'files' | 'openShareSheet'>,
  outgoingFiles: OutgoingFile[],
  { title, anchor, ...options }: ShareOptions = {},
): Promise<boolean> {
  let isTargetChosen = false;
  const openShareSheet = async (stagedFiles: StagedFile[]) => {
    isTargetChosen = await services.openShareSheet(stagedFiles, { title, anchor });
    // Android can report a cancellation although a target is reading, so the files are kept either way.
    return true;
  };
  await stageAndSendFiles(services, outgoingFiles, openShareSheet, options);
  return isTargetChosen;
}
