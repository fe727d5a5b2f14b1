export interface DecodingServices {}
