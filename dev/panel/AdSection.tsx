import { Chip } from '@/components/primitives/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { saveSetting } from '@/services/settings/saveSetting';
import { useStore } from 'zustand';

import { devAdProvider, useDevNetworkStore } from '../ads/devAdProvider';
import { simulateLeaveAndReturn } from '../ads/simulateLeaveAndReturn';
import { FAKE_AD_MODES } from '../FakeAdProvider';
import { PanelSection } from './PanelSection';

export function AdSection() {
  const { database } = useServices();
  const currentMode = useStore(devAdProvider.store, (state) => state.mode);
  const { isOfflineSimulated } = useDevNetworkStore();
  return (
    <>
      <PanelSection title="Ads">
        {FAKE_AD_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode[0].toUpperCase() + mode.slice(1)}
            isSelected={mode === currentMode}
            onPress={() => devAdProvider.setMode(mode)}
          />
        ))}
        <Chip
          icon="clock"
          label="Reset 3-minute limit"
          onPress={() => saveSetting(database, 'lastInterstitialAt', null)}
        />
      </PanelSection>
      <PanelSection title="Phone">
        <Chip
          role="checkbox"
          icon="wifi-off"
          label="Offline"
          isSelected={isOfflineSimulated}
          onPress={() => useDevNetworkStore.setState({ isOfflineSimulated: !isOfflineSimulated })}
        />
        <Chip icon="repeat" label="Leave and return" onPress={simulateLeaveAndReturn} />
      </PanelSection>
    </>
  );
}
