import { Linking } from 'react-native';
import { usesAppleMaps } from './maps';

/** Hands a site's pin, or else its address, to the phone's own maps app. */
export const openDirections = ({ site_lat: lat, site_lng: lng, site_address: address }) => {
  const place = encodeURIComponent(typeof lat === 'number' ? `${lat},${lng}` : address);
  return Linking.openURL(usesAppleMaps ? `maps://?daddr=${place}` : `geo:0,0?q=${place}`);
};
