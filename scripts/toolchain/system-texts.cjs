const { generateMessageId } = require('@lingui/message-utils/generateMessageId');

/** The reasons that iOS shows when it asks for a permission, by Info.plist key. */
exports.systemTexts = ({ plugins }) => {
  const options = Object.assign({}, ...plugins.filter(Array.isArray).map(([, it]) => it));
  return {
    NSCameraUsageDescription: options.cameraPermission,
    NSPhotoLibraryUsageDescription: options.photosPermission,
    NSLocationWhenInUseUsageDescription: options.locationWhenInUsePermission,
  };
};

/** Puts them into the catalogs, so that they are translated with everything else. */
exports.extractor = {
  match: (filename) => filename.endsWith('app.json'),
  extract(filename, json, add) {
    for (const message of Object.values(exports.systemTexts(JSON.parse(json).expo)))
      add({ id: generateMessageId(message), message, origin: [filename, 1] });
  },
};
