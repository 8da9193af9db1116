import { createReleasedDevice, openReleasedDevice } from '../releasedDevice';
import account from './account.json';

export const FORMAT_1_TIME_MS = account.timeMs;

export const createFormat1Device = (options?) => createReleasedDevice(1, options);

export const openFormat1Device = (options?) => openReleasedDevice(1, options);
