import {PermissionsAndroid, Platform} from 'react-native';
import {selectContact, type AddressEntry} from 'react-native-select-contact';
import type {Contacts} from '../adapters';

/** The iOS picker needs no permission. On Android the library crashes without one. */
async function requestPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const result = await PermissionsAndroid.request(PERMISSIONS.READ_CONTACTS);
  return result === RESULTS.GRANTED;
}

/** Android supplies only `formattedAddress`, and iOS only the separate fields. */
function formatAddressLines(address: Partial<AddressEntry> = {}): string[] {
  const {formattedAddress, street = '', city, state, postalCode} = address;
  const region = [state, postalCode].filter(Boolean).join(' ');
  const locality = [city, region].filter(Boolean).join(', ');
  return (formattedAddress ?? `${street}\n${locality}`)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export const contacts: Contacts = {
  async pickContact() {
    if (!(await requestPermission())) {
      return {status: 'denied'};
    }
    const contact = await selectContact();
    const name = contact?.name?.trim() || contact?.organizationName?.trim();
    if (!contact || !name) {
      return {status: 'cancelled'};
    }
    const addressLines = formatAddressLines(contact.postalAddresses[0]);
    return {status: 'selected', name, addressLines};
  },
};
