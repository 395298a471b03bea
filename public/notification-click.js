// Part of the service worker. A tap goes to the open app, or else opens it at the record.
self.addEventListener('notificationclick', (event) => {
  const tapped = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([app]) => {
      app?.postMessage({ tapped });
      return app ? app.focus() : self.clients.openWindow(tapped.url);
    }),
  );
});
