import { Banner } from '../../components/Banner';
import { storage } from '../../services/device/storage';
import { counted } from '../../utils/format';

const unsentItems = () =>
  storage
    .keys()
    .filter((key) => key.startsWith('outbox/'))
    .flatMap((key) => JSON.parse(storage.read(key)).items ?? []);

/** For the sign-in screen. It gives only a count, since whoever is looking may not be the person whose work it is. */
export const UnsentOnThisPhone = () => {
  const { length } = unsentItems();
  return (
    length > 0 && (
      <Banner
        title={`${counted(length, 'thing')} on this phone not sent yet`}
        message="Whoever clocked or logged it must sign in here for the office to get it."
      />
    )
  );
};
