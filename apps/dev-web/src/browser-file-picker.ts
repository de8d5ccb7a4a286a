import type { FilePicker, PickedFile } from '@vtc/mobile/src/ports/file-picker';

function pickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? pickedFile(input.files[0]) : null);
      input.click();
    }),
};
