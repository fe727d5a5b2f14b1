export const MAX_PAGE_COUNT = 200;

/** In pixels, for originals and renders. An A4 page has about 256 dpi at this size. */
export const MAX_PAGE_LONG_SIDE = 3000;

export const MAX_PHOTO_MEGAPIXELS = 210;
export const MAX_PHOTO_MEGABYTES = 100;
