export const CREATE_VAULT = `
CREATE TABLE vault_config (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  pin_hash TEXT NOT NULL,
  pin_salt TEXT NOT NULL,
  key_fingerprint TEXT NOT NULL,
  biometric_enabled INTEGER NOT NULL,
  auto_lock_seconds INTEGER NOT NULL,
  failed_attempts INTEGER NOT NULL,
  locked_until TEXT,
  locked_until_realtime REAL
);
CREATE TABLE vault_items (
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  label_iv TEXT NOT NULL,
  label_cipher_text TEXT NOT NULL,
  iv TEXT NOT NULL,
  cipher_text TEXT NOT NULL,
  created_at TEXT NOT NULL
);
CREATE TABLE vacuum_requests (id INTEGER PRIMARY KEY);
`;
