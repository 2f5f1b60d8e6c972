import type {AppServices} from '../../types/services';
import {appLifecycle} from './appLifecycle';
import {clock} from './clock';
import {getDeviceLocale} from './deviceLocale';
import {filePicker} from './filePicker';
import {fileSystem} from './fileSystem';
import {incomingFiles} from './incomingFiles';
import {keepAwake} from './keepAwake';
import {createNetworkMonitor} from './networkMonitor';
import {screenReader} from './screenReader';
import {shareSheet} from './shareSheet';

export function createDeviceServices(): Omit<AppServices, 'catalog'> {
  return {
    appLifecycle,
    clock,
    deviceLocale: getDeviceLocale(),
    filePicker,
    fileSystem,
    incomingFiles,
    keepAwake,
    networkMonitor: createNetworkMonitor(),
    screenReader,
    shareSheet,
  };
}
