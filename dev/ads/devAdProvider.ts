import { create } from 'zustand';

import { FakeAdProvider } from '../FakeAdProvider';
import { createFakeBanner } from './createFakeBanner';

export const devAdProvider = new FakeAdProvider(createFakeBanner);

export const useDevNetworkStore = create(() => ({ isOfflineSimulated: false }));
