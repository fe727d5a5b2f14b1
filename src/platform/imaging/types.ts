export interface ImagingServices {}
