/** Defined by vite.config.mts from the API_BASE_URL environment variable. */
declare const __API_BASE_URL__: string;
