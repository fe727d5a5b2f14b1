import { analyzeFrame, type FrameAnalysis } from '@/imaging/capture/analyzeFrame';
import type { DocumentCameraProps } from '@/platform/capture/types';
import { useEffect, useImperativeHandle, useRef } from 'react';

const FRAME_INTERVAL_MS = 80;
const VGA_LONG_SIDE = 640;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 4032 }, height: { ideal: 3024 } };
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function drawVideo(video: HTMLVideoElement, scale: number): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(
    Math.round(video.videoWidth * scale),
    Math.round(video.videoHeight * scale),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context;
}

function analyzeVideo(video: HTMLVideoElement): FrameAnalysis {
  const context = drawVideo(video, VGA_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const luminance = new Uint8Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    luminance[index] = (77 * data[4 * index] + 150 * data[4 * index + 1] + 29 * data[4 * index + 2]) >> 8;
  }
  return analyzeFrame(luminance, width, height, width);
}

export function BrowserDocumentCamera({ ref, isTorchOn, onFrame, onFailure }: DocumentCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: VIDEO_CONSTRAINTS })
      .then((stream) => (video.srcObject = stream), onFailure);
    return () => void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [onFailure]);

  useEffect(() => {
    const video = videoRef.current!;
    const timer = setInterval(
      () => video.readyState >= video.HAVE_CURRENT_DATA && onFrame(analyzeVideo(video)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [onFrame]);

  useEffect(() => {
    const track = (videoRef.current!.srcObject as MediaStream | null)?.getVideoTracks()[0];
    // Most webcams have no torch and reject the constraint.
    track
      ?.applyConstraints({
        ...VIDEO_CONSTRAINTS,
        advanced: [{ torch: isTorchOn } as MediaTrackConstraintSet],
      })
      .catch(() => undefined);
  }, [isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { canvas } = drawVideo(videoRef.current!, 1);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
      return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
    },
  }));

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden style={VIDEO_STYLE} />;
}
