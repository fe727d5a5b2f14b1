import { blockInterstitial } from '../ads/interstitialBlockers';

let isTransferRunning = false;

/**
 * Runs `transfer` with the interstitial blocked. While another transfer runs, resolves to false without
 * running it, so that a double tap acts once.
 */
export async function runExclusiveTransfer(transfer: () => Promise<boolean>): Promise<boolean> {
  if (isTransferRunning) return false;
  isTransferRunning = true;
  const unblockInterstitial = blockInterstitial('export');
  try {
    return await transfer();
  } finally {
    isTransferRunning = false;
    unblockInterstitial();
  }
}
