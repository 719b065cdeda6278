import type {Files, PickedFile} from '../types/files';

const outgoing = new Map<string, Blob[]>();
let downloadUrls: string[] = [];

const pickedFrom = (file: File): PickedFile => ({
  size: file.size,
  read: async (start, length) =>
    new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  release: () => Promise.resolve(),
});

export const files: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ? pickedFrom(input.files[0]) : null);
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),

  async append(name, text) {
    outgoing.set(name, [...(outgoing.get(name) ?? []), new Blob([text])]);
  },

  async rename(name, newName) {
    outgoing.set(newName, outgoing.get(name) ?? []);
    outgoing.delete(name);
  },

  async share(names) {
    for (const name of names) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(
        new Blob(outgoing.get(name), {type: 'application/json'}),
      );
      downloadUrls.push(link.href);
      link.click();
    }
  },

  async clear() {
    downloadUrls.forEach(URL.revokeObjectURL);
    downloadUrls = [];
    outgoing.clear();
  },
};
