import { en } from '../../../mobile/src/locales/en';
import { enterQuery, fillField, pressButton } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount, createEmail } from '../scenarios/accounts';
import { EMPTY_PAGE } from './responses';

const arrangeNewCustomer = arrangeAccount('customer');
const openCamera = pressButton(en.account.edit.addPhoto);
const searchSteps = [enterQuery('dipati ukur')];
const pinSteps = [...searchSteps, pressButton(/Dipati ?Ukur/i)];

export const customerAccountCaptures: Captures = {
  profile: { route: 'Profile' },
  'sign-out': { route: 'Settings', steps: [pressButton(en.account.signOut.action)] },
  'edit-profile': { route: 'EditProfile' },
  'discard-changes': { route: 'EditProfile', steps: [fillField(en.auth.name, 'Rina'), pressButton(en.common.back)] },
  camera: { route: 'EditProfile', steps: [openCamera] },
  'camera-prompt': { route: 'EditProfile', steps: [openCamera], permissions: 'prompt' },
  'camera-denied': { route: 'EditProfile', steps: [openCamera], permissions: 'denied' },
  'change-email': { route: 'ChangeEmail' },
  'confirm-email': {
    route: 'ConfirmEmail',
    initialRoute: 'ChangeEmail',
    steps: [fillField(en.account.security.newEmail, createEmail()), pressButton(en.auth.code.send)],
  },
  'change-password': { route: 'ChangePassword' },
  settings: { route: 'Settings' },
  licenses: { route: 'Licenses' },
  help: { route: 'Help' },
  'deletion-blocked': { route: 'DeleteAccount', hasDataStates: true },
  'deletion-confirm': {
    route: 'DeleteAccount',
    arrange: arrangeNewCustomer,
    steps: [pressButton(en.account.deletion.action)],
  },
  suspended: { route: 'AccountStatus', arrange: arrangeAccount('customer', 'suspended') },
  'order-history': { route: 'AccountOrders', hasDataStates: true },
  'order-history-empty': { route: 'AccountOrders', responseFieldsByPath: { '/orders': EMPTY_PAGE } },
  notifications: { route: 'Notifications', hasDataStates: true },
  'notifications-empty': { route: 'Notifications', arrange: arrangeNewCustomer },
  addresses: { route: 'Addresses', hasDataStates: true },
  'addresses-empty': { route: 'Addresses', arrange: arrangeNewCustomer },
  'address-delete': { route: 'Addresses', steps: [pressButton(en.address.list.deleteNamed)] },
  'address-search': { route: 'AddressSearch', hasDataStates: true },
  'address-results': { route: 'AddressSearch', steps: searchSteps },
  'address-no-match': { route: 'AddressSearch', steps: [enterQuery('zzqxw')] },
  'location-denied': { route: 'AddressSearch', permissions: 'denied', steps: [pressButton(en.address.location.use)] },
  'address-pin': { route: 'AddressForm', initialRoute: 'AddressSearch', steps: pinSteps },
  'address-pin-location-denied': {
    route: 'AddressForm',
    initialRoute: 'AddressSearch',
    permissions: 'denied',
    steps: [...pinSteps, pressButton(en.address.location.use)],
  },
  'address-details': {
    route: 'AddressForm',
    initialRoute: 'AddressSearch',
    steps: [...pinSteps, pressButton(en.address.pin.confirm)],
  },
};
