export const CREATE_VAULT = '';
