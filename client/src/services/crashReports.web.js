// Crashlytics has no web SDK. React already logs a caught error to the browser's console.
export const reportError = () => {};
export const setCrashUser = () => {};
export const startCrashReports = () => {};
