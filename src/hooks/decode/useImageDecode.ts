import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { DecodedCode } from '@/domain/scan';
import { decodeImage } from '@/services/decode/decodeImage';
import { pickImageUri } from '@/services/decode/pickImageUri';
import { deleteTemporaryImage } from '@/services/decode/temporaryImages';
import type { DecodeOutcome } from '@/services/decode/types';
import { useIncomingImageStore } from '@/store/incomingImageStore';

type ImageDecodeState =
  { status: 'idle' | 'picking' } | { status: 'decoding'; progress: number } | DecodeOutcome;

export interface ImageDecode {
  state: ImageDecodeState;
  /** True from opening the picker until the codes are delivered or the sheet is closed. */
  isActive: boolean;
  pickImage(): void;
  selectCode(code: DecodedCode): void;
  /** Cancels a running decode and closes the sheet. */
  dismiss(): void;
}

/** Reads codes from a picked or shared image. `onCodes` gets one code, or all of them if `acceptsMultiple`. */
export function useImageDecode(
  onCodes: (codes: DecodedCode[]) => void,
  { acceptsMultiple }: { acceptsMultiple: boolean },
): ImageDecode {
  const services = useServices();
  const [state, setState] = useState<ImageDecodeState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const isPickingRef = useRef(false);
  const receiverRef = useRef({ onCodes, acceptsMultiple });
  useEffect(() => {
    receiverRef.current = { onCodes, acceptsMultiple };
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function dismiss() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function deliverCodes(codes: DecodedCode[]) {
    // A second tap on a row of the list arrives after the first has aborted the controller.
    if (controllerRef.current?.signal.aborted) return;
    dismiss();
    receiverRef.current.onCodes(codes);
  }

  async function decodeTemporaryFile(uri: string) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) => setState({ status: 'decoding', progress });
    onProgress(0);
    const outcome = await decodeImage(services, uri, { signal, onProgress });
    await deleteTemporaryImage(services.files, uri);
    if (signal.aborted) return;
    if (outcome.status === 'found' && (outcome.codes.length === 1 || receiverRef.current.acceptsMultiple)) {
      deliverCodes(outcome.codes);
    } else {
      setState(outcome);
    }
  }

  async function pickImage() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setState({ status: 'picking' });
    try {
      const uri = await pickImageUri().finally(() => (isPickingRef.current = false));
      if (uri) await decodeTemporaryFile(uri);
      else dismiss();
    } catch {
      setState({ status: 'unreadable' });
    }
  }

  const isFocused = useIsFocused();
  const pendingUri = useIncomingImageStore((store) => store.pendingUri);
  const decodeSharedImage = useEffectEvent((uri: string) => void decodeTemporaryFile(uri));
  useEffect(() => {
    if (!isFocused || !pendingUri) return;
    useIncomingImageStore.setState({ pendingUri: null });
    decodeSharedImage(pendingUri);
  }, [isFocused, pendingUri]);

  return {
    state,
    isActive: state.status !== 'idle',
    pickImage: () => void pickImage(),
    selectCode: (code) => deliverCodes([code]),
    dismiss,
  };
}
