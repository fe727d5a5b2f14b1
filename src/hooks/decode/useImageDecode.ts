import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Photo } from '@/domain/documents/types';
import type { DecodedCode } from '@/domain/scan';
import { useStableCallback } from '@/hooks/useStableCallback';
import { decodeImage } from '@/services/decode/decodeImage';
import { pickPhoto } from '@/services/decode/pickPhoto';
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
  useEffect(() => () => controllerRef.current?.abort(), []);

  function dismiss() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function deliverCodes(codes: DecodedCode[]) {
    // A second tap on a row of the list arrives after the first has aborted the controller.
    if (controllerRef.current?.signal.aborted) return;
    dismiss();
    onCodes(codes);
  }

  const handleOutcome = useStableCallback((outcome: DecodeOutcome) => {
    if (outcome.status === 'found' && (outcome.codes.length === 1 || acceptsMultiple)) {
      deliverCodes(outcome.codes);
    } else {
      setState(outcome);
    }
  });

  async function decodeTemporaryFile(photo: Photo) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) => setState({ status: 'decoding', progress });
    onProgress(0);
    const outcome = await decodeImage(services, photo, { signal, onProgress });
    await deleteTemporaryImage(services.files, photo.uri);
    if (!signal.aborted) handleOutcome(outcome);
  }

  async function pickImage() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    // The gallery button is still pressable during a decode, until the progress sheet covers it.
    controllerRef.current?.abort();
    setState({ status: 'picking' });
    try {
      const photo = await pickPhoto().finally(() => (isPickingRef.current = false));
      if (photo) await decodeTemporaryFile(photo);
      else dismiss();
    } catch {
      setState({ status: 'unreadable' });
    }
  }

  const isFocused = useIsFocused();
  const pendingPhoto = useIncomingImageStore((store) => store.pendingPhoto);
  const decodeSharedImage = useEffectEvent((photo: Photo) => void decodeTemporaryFile(photo));
  useEffect(() => {
    if (!isFocused || !pendingPhoto) return;
    useIncomingImageStore.setState({ pendingPhoto: null });
    decodeSharedImage(pendingPhoto);
  }, [isFocused, pendingPhoto]);

  return {
    state,
    isActive: state.status !== 'idle',
    pickImage: () => void pickImage(),
    selectCode: (code) => deliverCodes([code]),
    dismiss,
  };
}
