const NUMBER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });
const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "2,140" */
export const formatNumber = (value: number): string =>
  NUMBER_FORMAT.format(value);

/** "+24" */
export const formatPoints = (points: number): string =>
  `+${formatNumber(points)}`;

/** "0.4 MB", "1,204 MB" */
export const formatMegabytes = (sizeBytes: number): string =>
  `${formatNumber(sizeBytes / BYTES_PER_MB)} MB`;

/** "84 KB", "5.2 MB" */
export const formatSize = (sizeBytes: number): string =>
  sizeBytes < BYTES_PER_MB
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KB))} KB`
    : formatMegabytes(sizeBytes);
