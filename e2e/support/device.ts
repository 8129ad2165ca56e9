import type {Page} from '@playwright/test';
import type {DeviceState} from '../../dev/preview/deviceState';
import type {BillingAnswer} from '../../dev/standIns/billing';
import type {SimulatedLocation} from '../../dev/standIns/location';

function updateDeviceState(page: Page, changes: Partial<DeviceState>) {
  return page.evaluate(value => window.updateDeviceState(value), changes);
}

export function setLocation(page: Page, location: SimulatedLocation) {
  return updateDeviceState(page, {location});
}

/** Disconnecting also fails requests in progress and closes the socket. */
export function setConnected(page: Page, isConnected: boolean) {
  return updateDeviceState(page, {isConnected});
}

export function setBillingAnswer(page: Page, billingAnswer: BillingAnswer) {
  return updateDeviceState(page, {billingAnswer});
}

export function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  return page.emulateMedia({colorScheme});
}
