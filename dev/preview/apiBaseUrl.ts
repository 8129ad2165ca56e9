/** Written into index.html by metro.config.js. */
export const API_BASE_URL = String(document.documentElement.dataset.apiBaseUrl);
