import { LIMITS } from '../../../../rules/basics/limits.js';
import { PHOTO_PIXELS } from '../../../../rules/siteLogs/attachments.js';
import { keepFile } from './files';

const pick = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => {
      resolve([...input.files]);
      input.remove();
    };
    document.body.appendChild(input).click();
  });

export const takePhoto = () => pick({ capture: 'environment' });

export const choosePhotos = () => pick({ multiple: '' });

// Decoding applies the camera's rotation, and encoding again leaves out its other data, the location included.
const shrink = async (file) => {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Error(`“${file.name}” is ${file.size ? 'not a picture that can be opened here' : 'an empty file'}.`);
  });
  const scale = Math.min(1, PHOTO_PIXELS / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return jpeg.size <= LIMITS.photoBytes ? jpeg : canvas.convertToBlob({ type: 'image/jpeg', quality: 0.4 });
};

export const keepPhoto = async (file) => keepFile(URL.createObjectURL(await shrink(file)), 'jpg');
