import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Android goes by the MIME type and iOS by the UTI.
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

const share = (file, type) => shareAsync(file.uri, { ...type, dialogTitle: file.name });

/** Gives a temporary file the name that its recipient will see, replacing an earlier one. */
export async function moveToCache(uri, fileName) {
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  return named;
}

export const sharePdf = (file) => share(file, PDF);

export async function shareCsv(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await share(file, CSV);
}
