export const DEV_PORTS = { api: 8000, app: 8081, panel: 5173, smtp: 1025 };
