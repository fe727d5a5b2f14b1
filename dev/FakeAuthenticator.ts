import type { AuthenticationOutcome, Authenticator } from '@/platform/vault/types';

export class FakeAuthenticator implements Authenticator {
  outcome: AuthenticationOutcome = 'success';
  promptCount = 0;

  setOutcome = (outcome: AuthenticationOutcome): void => {
    this.outcome = outcome;
  };

  getBiometricType = async () => (this.outcome === 'unavailable' ? null : ('fingerprint' as const));

  authenticate = async () => {
    this.promptCount += 1;
    return this.outcome;
  };
}
