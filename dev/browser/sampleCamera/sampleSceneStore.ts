import { create } from 'zustand';

import { SAMPLE_CODES } from './drawCodeScene';

export const CODE_SCENE_NAMES = Object.keys(SAMPLE_CODES) as (keyof typeof SAMPLE_CODES)[];

export const useSampleSceneStore = create(() => ({
  isInstalled: false,
  codeIndex: 0,
  isCodeInView: true,
  pageNumber: 1,
}));

export function showCodeScene(codeIndex: number): void {
  useSampleSceneStore.setState({ codeIndex: codeIndex % CODE_SCENE_NAMES.length, isCodeInView: true });
}

/** Takes the current code out of the picture if it holds `readValue`. */
export function removeCodeScene(readValue: string | undefined): void {
  const { value } = SAMPLE_CODES[CODE_SCENE_NAMES[useSampleSceneStore.getState().codeIndex]];
  if (value === readValue) useSampleSceneStore.setState({ isCodeInView: false });
}

export function showNextPage(): void {
  useSampleSceneStore.setState(({ pageNumber }) => ({ pageNumber: pageNumber + 1 }));
}
