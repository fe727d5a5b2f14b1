export const CREATE_BATCH = `
CREATE TABLE batch_items (
  id TEXT NOT NULL UNIQUE,
  value TEXT NOT NULL,
  is_encrypted INTEGER NOT NULL,
  format TEXT NOT NULL,
  created_at TEXT NOT NULL
);
`;
