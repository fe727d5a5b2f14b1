/** The 13 formats under expo-camera's names. `itf14` enables ITF of any length. */
export const CAMERA_BARCODE_TYPES = [
  ...([
    'qr',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'code93',
    'itf14',
    'codabar',
    'aztec',
    'datamatrix',
    'pdf417',
  ] as const),
];
