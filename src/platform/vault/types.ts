export interface VaultServices {}
