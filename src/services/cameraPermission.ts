import { Camera } from 'expo-camera';

import { runWithSystemUi } from './systemUi';

let initialRequest: Promise<{ granted: boolean }> | undefined;
let isGrantedAtLaunch = false;

export async function preloadCameraPermission(): Promise<void> {
  isGrantedAtLaunch = (await Camera.getCameraPermissionsAsync()).granted;
}

/** True until the first check, so that only the launch screen mounts its camera without waiting for one. */
export function hasPreloadedGrant(): boolean {
  return isGrantedAtLaunch;
}

/** Prompts only while the user has never answered, and at most once per launch. */
export async function checkCameraPermission(): Promise<boolean> {
  isGrantedAtLaunch = false;
  const permission = await Camera.getCameraPermissionsAsync();
  if (permission.status !== 'undetermined') return permission.granted;
  initialRequest ??= runWithSystemUi(Camera.requestCameraPermissionsAsync);
  return (await initialRequest).granted;
}
