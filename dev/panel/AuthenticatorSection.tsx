import { Chip } from '@/components/primitives/Chip';
import { useServices } from '@/contexts/ServicesContext';
import { useState } from 'react';

import { FakeAuthenticator } from '../FakeAuthenticator';
import { PanelSection } from './PanelSection';

const OPTIONS = [
  { outcome: 'success', label: 'Success' },
  { outcome: 'failure', label: 'Failure' },
  { outcome: 'unavailable', label: 'Unavailable' },
] as const;

function OutcomeChips({ authenticator }: { authenticator: FakeAuthenticator }) {
  const [selectedOutcome, setSelectedOutcome] = useState(authenticator.outcome);
  return (
    <PanelSection title="Fingerprint">
      {OPTIONS.map(({ outcome, label }) => (
        <Chip
          key={outcome}
          role="radio"
          label={label}
          isSelected={outcome === selectedOutcome}
          onPress={() => {
            authenticator.setOutcome(outcome);
            setSelectedOutcome(outcome);
          }}
        />
      ))}
    </PanelSection>
  );
}

export function AuthenticatorSection() {
  const { authenticator } = useServices();
  return authenticator instanceof FakeAuthenticator ? <OutcomeChips authenticator={authenticator} /> : null;
}
