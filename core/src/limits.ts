export const LIMITS = {
  uploadBytes: 30 * 1024 * 1024,
  uploadPixels: 64_000_000,
  /** Enough to keep a long scrolling screenshot readable. */
  storedPixels: 8_000_000,
  unattachedUploads: 200,
  photosPerBatch: 50,
  recordsPerSync: 500,
  tagsPerGarment: 30,
  tagLength: 40,
  garmentsPerOutfit: 16,
  strokesPerTouchUp: 200,
  pointsPerStroke: 1000,
  jobSeconds: 90,
} as const;
