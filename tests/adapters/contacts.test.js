import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createContacts } from '../../src/adapters/contacts';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

const contacts = createContacts();

afterEach(() => {
  jest.restoreAllMocks();
  presentContactPickerAsync.mockReset();
  requestPermissionsAsync.mockReset();
});

describe('on iOS', () => {
  test('opens the picker without requesting permission', async () => {
    await contacts.pickContact();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns only the name and id of the picked contact', async () => {
    const phoneNumbers = [{ number: '555 0100' }];
    presentContactPickerAsync.mockResolvedValue({ id: 'A1', firstName: 'Zoë', lastName: 'Moreau', phoneNumbers });

    expect(await contacts.pickContact()).toEqual({
      status: 'picked',
      contact: { name: 'Zoë Moreau', contactId: 'A1' },
    });
  });

  test.each([
    [{ nickname: 'Mo', company: 'Tool Hire' }, 'Mo'],
    [{ company: 'Tool Hire' }, 'Tool Hire'],
    [{}, ''],
  ])('names the contact %j as "%s"', async (fields, expectedName) => {
    presentContactPickerAsync.mockResolvedValue({ id: 'A1', ...fields });

    expect(await contacts.pickContact()).toMatchObject({ contact: { name: expectedName } });
  });

  test('deletes the copy of the photo that the picker leaves in the cache', async () => {
    const photo = new File(Paths.cache, 'A1-thumbnailImageData.png');
    photo.write('photo');
    presentContactPickerAsync.mockResolvedValue({ id: 'A1', firstName: 'Zoë', image: { uri: photo.uri } });

    await contacts.pickContact();

    expect(photo.exists).toBe(false);
  });

  test('reports a dismissed picker as cancelled', async () => {
    presentContactPickerAsync.mockResolvedValue(null);

    expect(await contacts.pickContact()).toEqual({ status: 'cancelled' });
  });

  test('rejects with contactsFailed when the picker throws', async () => {
    presentContactPickerAsync.mockRejectedValue(new Error('Different contact picking in progress'));

    await expect(contacts.pickContact()).rejects.toMatchObject({ code: 'contactsFailed' });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestPermissionsAsync.mockResolvedValue(GRANTED);
  });

  test('returns the display name once permission is granted', async () => {
    presentContactPickerAsync.mockResolvedValue({ id: '42', name: '田中 愛子', firstName: '愛子', lastName: '田中' });

    expect(await contacts.pickContact()).toEqual({ status: 'picked', contact: { name: '田中 愛子', contactId: '42' } });
  });

  test('returns an empty name for a contact without a display name', async () => {
    presentContactPickerAsync.mockResolvedValue({ id: '42', name: 'null null' });

    expect(await contacts.pickContact()).toMatchObject({ contact: { name: '' } });
  });

  test('reports denied permission without opening the picker', async () => {
    requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await contacts.pickContact()).toEqual({ status: 'denied' });
    expect(presentContactPickerAsync).not.toHaveBeenCalled();
  });

  test('rejects with contactsFailed when the permission request throws', async () => {
    requestPermissionsAsync.mockRejectedValue(new Error('Permissions module not found'));

    await expect(contacts.pickContact()).rejects.toMatchObject({ code: 'contactsFailed' });
  });
});
