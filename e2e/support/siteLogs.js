// Ways to fill in the site log editor, and pictures to give it.
import { button, tap } from './app.js';
import { expect } from './fixtures.js';

// The least EXIF that says "turn this a quarter clockwise", as a phone held upright writes it.
const TURN_CLOCKWISE = Buffer.from(
  'ffe10022' + '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** A portrait JPEG as a phone's camera stores one: lying on its side, and as grainy as can be. Upright, its top is red. */
export const cameraPhoto = async (page, name, [width, height] = [400, 300]) => {
  const address = await page.evaluate(
    (size) => {
      const context = Object.assign(document.createElement('canvas'), size).getContext('2d');
      const grain = context.createImageData(size.width, size.height);
      for (let index = 0, seed = 1; index < grain.data.length; index += 1)
        grain.data[index] = index % 4 === 3 ? 255 : (seed = (seed * 16807) % 2147483647) % 256;
      context.putImageData(grain, 0, 0);
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 10, size.height);
      return context.canvas.toDataURL('image/jpeg', 0.9);
    },
    { width, height },
  );
  const jpeg = Buffer.from(address.split(',')[1], 'base64');
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), TURN_CLOCKWISE, jpeg.subarray(2)]),
  };
};

export const addPhotos = async (page, from, files) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, from)]);
  await chooser.setFiles(files);
};

export const sign = async (page) => {
  await tap(page, 'Add signature');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 150 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [across, down] of [
    [90, 50],
    [130, 170],
    [200, 80],
    [320, 130],
  ])
    await page.mouse.move(x + across, y + down, { steps: 4 });
  await page.mouse.up();
  await tap(page, 'Done');
};

/** Records the fake microphone for at least `seconds`. */
export const recordFor = async (page, seconds) => {
  await tap(page, 'Record voice note');
  const stop = button(page, /^Stop recording/);
  const elapsed = async () => Number((await stop.innerText()).split(':')[1]);
  await expect.poll(elapsed, { timeout: 55_000, intervals: [100] }).toBeGreaterThanOrEqual(seconds);
  await stop.click();
  await expect(button(page, /^Play voice note/)).toBeVisible();
};

export const keptFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return result((await result(indexedDB.open('keyval-store'))).transaction('keyval').objectStore('keyval').count());
  });
