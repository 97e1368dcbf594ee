import type {ServiceContext} from '../../src/services/context';
import {adjustCartQuantity} from '../../src/services/supplies/suppliesState';
import type {FakeAdapters} from '../fakes/fakeAdapters';
import {createTestLedger} from './ledger';

export const DELIVERY_DETAILS = {
  email: 'office@example.com',
  shippingAddress: {
    name: 'Example Studio LLC',
    line1: '100 Example Street',
    line2: '',
    city: 'Springfield',
    state: 'IL',
    zip: '62701',
  },
};

/** Adds two packs of business check paper, for $37.98. */
export function fillCart(context: ServiceContext) {
  return adjustCartQuantity(context, 'paper-business-3', 2);
}

/** Returns a device that uses the server at `url` and has a filled cart. */
export async function createCustomerDevice({url}: {url: string}) {
  const device = await createTestLedger();
  device.adapters.buildConfiguration.serverUrl = url;
  await fillCart(device.context);
  return device;
}

/** The server processes the next `POST /orders`, but its response does not arrive. */
export function dropNextOrderResponse({http}: FakeAdapters) {
  const interceptorId = http.interceptors.response.use(response => {
    if (
      response.config.method === 'post' &&
      response.config.url.endsWith('/orders')
    ) {
      http.interceptors.response.eject(interceptorId);
      throw new Error('Connection reset');
    }
    return response;
  });
}
