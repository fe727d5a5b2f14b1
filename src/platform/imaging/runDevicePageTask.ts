import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { executePageTask } from '@/imaging/page/pageTasks';

import type { ImagingServices } from './types';

const pageRuntime = createWorkletRuntime({ name: 'page-rendering' });

export const runDevicePageTask: ImagingServices['runPageTask'] = (name, input) =>
  runOnRuntimeAsync(pageRuntime, () => {
    'worklet';
    return executePageTask(Skia, name, input);
  });
