import {applicationId, displayName, version} from '../../app.json';

export const APP_NAME = displayName;
export const APP_VERSION = version;
export const APPLICATION_ID = applicationId;
