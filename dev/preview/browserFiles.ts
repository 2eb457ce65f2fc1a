import type {NamedFile} from '../standIns/device';

export const chooseFile = async (): Promise<NamedFile | null> => {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? {name: file.name, content: new Uint8Array(await file.arrayBuffer())} : null;
};

export const downloadFile = ({name, content}: NamedFile): void => {
  const href = URL.createObjectURL(new Blob([content.slice()]));
  Object.assign(document.createElement('a'), {href, download: name}).click();
};

export const readFont = async (fontFamily: string): Promise<Uint8Array> => {
  const response = await fetch(new URL(`../../assets/fonts/${fontFamily}.ttf`, import.meta.url));
  return new Uint8Array(await response.arrayBuffer());
};
