import type { Files, OutputFile } from '../../src/device/Files';

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function downloadFile({ name, mimeType, bytes }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saving and sharing both download the file. */
export const browserFiles: Files = {
  pickFile: async (maxByteCount) => {
    const file = await selectFile();
    if (!file) return { kind: 'cancelled' };
    if (file.size > maxByteCount) return { kind: 'tooLarge', name: file.name };
    return { kind: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  pickDirectory: async () => ({ writeFile: downloadFile }),
  shareFile: downloadFile,
  deleteTemporaryFiles: () => Promise.resolve(),
};
