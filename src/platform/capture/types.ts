export interface CaptureServices {}
