const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const API_BASE_URL = `http://127.0.0.1:${process.env.PORT ?? 8080}`;
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

/** Serves the page with a bundle that has no development checks. */
const PRODUCTION_URL = '/production';
const PAGE_PATH = path.join(__dirname, 'index.html');
const STATIC_FILES = new Map([
  [
    '/preview.css',
    {type: 'text/css', filePath: path.join(__dirname, 'preview.css')},
  ],
  [
    '/icons.ttf',
    {
      type: 'font/ttf',
      filePath:
        require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
    },
  ],
]);

function addPageRoutes(metroMiddleware) {
  return (request, response, next) => {
    const staticFile = STATIC_FILES.get(request.url);
    if (staticFile) {
      response.setHeader('Content-Type', staticFile.type);
      response.end(fs.readFileSync(staticFile.filePath));
    } else if (request.url === '/' || request.url === PRODUCTION_URL) {
      const page = fs.readFileSync(PAGE_PATH, 'utf8');
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(
        page
          .replace('%API_BASE_URL%', API_BASE_URL)
          .replace('%IS_DEV%', String(request.url !== PRODUCTION_URL)),
      );
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {port: PREVIEW_PORT, enhanceMiddleware: addPageRoutes},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
