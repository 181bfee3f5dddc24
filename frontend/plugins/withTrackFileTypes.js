/** `identifier` is the uniform type that the format's publisher, or else common use, gives it. */
const FILE_TYPES = [
  {
    extension: 'gpx',
    identifier: 'com.topografix.gpx',
    conformsTo: 'public.xml',
    mediaTypes: ['application/gpx+xml', 'application/gpx'],
  },
  {
    extension: 'kml',
    identifier: 'com.google.earth.kml',
    conformsTo: 'public.xml',
    mediaTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    extension: 'kmz',
    identifier: 'com.google.earth.kmz',
    conformsTo: 'public.data',
    mediaTypes: ['application/vnd.google-earth.kmz'],
  },
  {
    extension: 'tcx',
    identifier: 'com.garmin.tcx',
    conformsTo: 'public.xml',
    mediaTypes: ['application/vnd.garmin.tcx+xml', 'application/tcx+xml'],
  },
  {
    extension: 'fit',
    identifier: 'com.garmin.fit',
    conformsTo: 'public.data',
    mediaTypes: ['application/vnd.ant.fit', 'application/fit'],
  },
  {
    extension: 'geojson',
    identifier: 'public.geojson',
    conformsTo: 'public.json',
    mediaTypes: ['application/geo+json'],
  },
];

/** Android's mail and file apps give these to a format that they do not know. */
const GENERIC_MEDIA_TYPES = ['application/octet-stream', 'application/xml', 'text/xml'];

const INFO_PLIST = {
  CFBundleDocumentTypes: FILE_TYPES.map(({ extension, identifier }) => ({
    CFBundleTypeName: extension.toUpperCase(),
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: FILE_TYPES.map((type) => ({
    UTTypeIdentifier: type.identifier,
    UTTypeDescription: type.extension.toUpperCase(),
    UTTypeConformsTo: [type.conformsTo],
    UTTypeTagSpecification: {
      'public.filename-extension': [type.extension],
      'public.mime-type': type.mediaTypes,
    },
  })),
  // The app then receives a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
};

const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [...FILE_TYPES.flatMap(({ mediaTypes }) => mediaTypes), ...GENERIC_MEDIA_TYPES].map(
    (mimeType) => ({ scheme: 'content', mimeType }),
  ),
};

/** Lists the app under "Open with" for track files. `app/+native-intent.ts` receives their URL. */
module.exports = function withTrackFileTypes(config) {
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } },
    android: {
      ...config.android,
      intentFilters: [...(config.android?.intentFilters ?? []), INTENT_FILTER],
    },
  };
};
