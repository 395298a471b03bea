// A new worker waits until the app is closed, so an update never reloads an open form.
globalThis.navigator.serviceWorker?.register('/sw.js');
globalThis.navigator.storage?.persist();
