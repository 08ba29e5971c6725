export interface FileType {
  extension: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

export const PNG_FILE: FileType = { extension: 'png', mimeType: 'image/png', uti: 'public.png' };
export const PDF_FILE: FileType = { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
export const CSV_FILE: FileType = {
  extension: 'csv',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};
/** A match file or a backup; the entries of the zip tell them apart. */
export const SCOREBEAM_FILE: FileType = {
  extension: 'scorebeam',
  mimeType: 'application/vnd.scorebeam.match+zip',
  uti: 'app.scorebeam.match',
};
