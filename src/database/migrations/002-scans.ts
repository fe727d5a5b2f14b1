export const CREATE_SCANS = `
CREATE TABLE scans (
  id TEXT NOT NULL UNIQUE,
  value TEXT NOT NULL,
  format TEXT NOT NULL,
  type TEXT NOT NULL,
  category TEXT NOT NULL,
  starred INTEGER NOT NULL,
  source TEXT NOT NULL,
  created_at TEXT NOT NULL
);
`;
