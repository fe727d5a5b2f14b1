export interface AdServices {}
