import type {ChosenFile} from '../fakes/fakeDocumentPicker';

export function chooseFileInBrowser(): Promise<ChosenFile | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(undefined);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          bytes: new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}
