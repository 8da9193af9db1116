// The files that other apps can open in Saltmark. iOS declares the types that have no `extension`.
const DOCUMENT_TYPES = [
  {
    name: 'GPX',
    identifier: 'com.topografix.gpx',
    extension: 'gpx',
    mimeTypes: ['application/gpx+xml', 'application/gpx'],
  },
  {
    name: 'KML',
    identifier: 'com.google.earth.kml',
    extension: 'kml',
    mimeTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    name: 'KMZ',
    identifier: 'com.google.earth.kmz',
    extension: 'kmz',
    mimeTypes: ['application/vnd.google-earth.kmz'],
  },
  { name: 'Lowrance waypoints', identifier: 'app.saltmark.lowrance-usr', extension: 'usr' },
  { name: 'Humminbird waypoints', identifier: 'app.saltmark.humminbird-hwr', extension: 'hwr' },
  {
    name: 'CSV',
    identifier: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values'],
  },
  {
    name: 'Excel workbook',
    identifier: 'org.openxmlformats.spreadsheetml.sheet',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
  {
    name: 'Excel 97 workbook',
    identifier: 'com.microsoft.excel.xls',
    mimeTypes: ['application/vnd.ms-excel'],
  },
  {
    name: 'Saltmark backup',
    identifier: 'public.zip-archive',
    mimeTypes: ['application/zip', 'application/x-zip-compressed'],
  },
];

// Android reports a plotter's file, and usually GPX, as this type.
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const DOCUMENT_INFO_PLIST = {
  // iOS then passes a copy, which the app can read with no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, identifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(({ extension }) => extension).map(
    ({ name, identifier, extension, mimeTypes = [] }) => ({
      UTTypeIdentifier: identifier,
      UTTypeDescription: name,
      UTTypeConformsTo: ['public.data'],
      UTTypeTagSpecification: {
        'public.filename-extension': [extension],
        'public.mime-type': mimeTypes,
      },
    }),
  ),
};

const DOCUMENT_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [...DOCUMENT_TYPES.flatMap(({ mimeTypes = [] }) => mimeTypes), UNKNOWN_MIME_TYPE].map(
    (mimeType) => ({ scheme: 'content', mimeType }),
  ),
};

module.exports = { DOCUMENT_INFO_PLIST, DOCUMENT_INTENT_FILTER };
