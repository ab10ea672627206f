/** A localStorage key. Its value replaces the development server's address. */
export const SERVER_URL_STORAGE_KEY = 'previewServerUrl';
