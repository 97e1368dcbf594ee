import {NativeModules, PermissionsAndroid, Platform} from 'react-native';
import {contacts} from '../../../src/platform/native/contacts';
import {createNativeError} from './nativeError';

jest.mock('react-native', () => ({
  Platform: {OS: 'ios', select: () => undefined},
  NativeModules: {SelectContact: {openContactSelection: jest.fn()}},
  PermissionsAndroid: {
    PERMISSIONS: {READ_CONTACTS: 'android.permission.READ_CONTACTS'},
    RESULTS: {GRANTED: 'granted'},
    request: jest.fn(),
  },
}));

const {openContactSelection} = NativeModules.SelectContact;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test('builds address lines from the fields that iOS supplies', async () => {
  openContactSelection.mockResolvedValue({
    name: 'Example Payee',
    postalAddresses: [
      {
        street: '12 Example Street\nSuite 4',
        city: 'Springfield',
        state: 'IL',
        postalCode: '62701',
      },
    ],
  });

  expect(await contacts.pickContact()).toEqual({
    status: 'selected',
    name: 'Example Payee',
    addressLines: ['12 Example Street', 'Suite 4', 'Springfield, IL 62701'],
  });
});

test('splits the formatted address that Android supplies', async () => {
  Platform.OS = 'android';
  PermissionsAndroid.request.mockResolvedValue('granted');
  openContactSelection.mockResolvedValue({
    name: 'Example Payee',
    postalAddresses: [{formattedAddress: 'PO Box 9\r\nSpringfield, IL 62701'}],
  });

  expect((await contacts.pickContact()).addressLines).toEqual([
    'PO Box 9',
    'Springfield, IL 62701',
  ]);
});

test.each([' ', null, undefined])(
  'uses the company of a contact whose name is %p',
  async name => {
    openContactSelection.mockResolvedValue({
      name,
      organizationName: 'City Water',
      postalAddresses: [],
    });

    expect(await contacts.pickContact()).toEqual({
      status: 'selected',
      name: 'City Water',
      addressLines: [],
    });
  },
);

test('treats a contact with no name as no selection', async () => {
  openContactSelection.mockResolvedValue({name: ' ', postalAddresses: []});

  expect(await contacts.pickContact()).toEqual({status: 'cancelled'});
});

test.each(['denied', 'never_ask_again'])(
  'opens no picker when Android answers %s',
  async permissionResult => {
    Platform.OS = 'android';
    PermissionsAndroid.request.mockResolvedValue(permissionResult);

    expect(await contacts.pickContact()).toEqual({status: 'denied'});
    expect(openContactSelection).not.toHaveBeenCalled();
  },
);

test('reports a cancel', async () => {
  openContactSelection.mockRejectedValue(
    createNativeError('E_CONTACT_CANCELLED'),
  );

  expect(await contacts.pickContact()).toEqual({status: 'cancelled'});
});

test('rejects when the contact cannot be read', async () => {
  openContactSelection.mockRejectedValue(
    createNativeError('E_CONTACT_EXCEPTION'),
  );

  await expect(contacts.pickContact()).rejects.toThrow('E_CONTACT_EXCEPTION');
});
