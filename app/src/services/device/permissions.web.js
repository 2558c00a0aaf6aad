// A file input opens the camera with no permission, so none is asked for. Only a site that has been blocked is refused.
let camera;
navigator.permissions?.query({ name: 'camera' }).then(
  (status) => (camera = status),
  () => {},
);

const mayRecord = async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    if (error.name === 'NotAllowedError') return false;
    throw new Error('No microphone is available in this browser.');
  }
};

// The camera's answer is ready at once, since a browser opens a file input only straight after a tap.
export const mayUse = async (device) => (device === 'camera' ? camera?.state !== 'denied' : mayRecord());

/** No page may open a browser's settings, so the person is told the way there instead. */
export const openSettings = null;
