/** The IndexedDB key under which the preview keeps its fake file system. */
export const STORAGE_KEY = 'cuelight-files';
