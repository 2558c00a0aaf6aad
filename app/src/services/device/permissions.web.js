const STREAMS = { camera: { video: true }, microphone: { audio: true } };

export const mayUse = async (device) => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(STREAMS[device]);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    if (error.name === 'NotAllowedError') return false;
    throw new Error(`No ${device} is available in this browser.`);
  }
};

/** No page may open a browser's settings, so the person is told the way there instead. */
export const openSettings = null;
