let isTransferRunning = false;

/** Resolves to false without running `transfer` while another one runs, so that a double tap acts once. */
export async function runExclusiveTransfer(transfer: () => Promise<boolean>): Promise<boolean> {
  if (isTransferRunning) return false;
  isTransferRunning = true;
  try {
    return await transfer();
  } finally {
    isTransferRunning = false;
  }
}
