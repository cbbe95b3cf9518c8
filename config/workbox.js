module.exports = {
  globDirectory: "dist",
  // dist also holds the iOS and Android bundles, whose assets have no extension.
  globPatterns: ["*.{html,ico,png,webmanifest}", "_expo/static/{css,js/web}/*", "assets/**/*.*"],
  // The default ignores node_modules, under which the export puts fonts and WebAssembly.
  globIgnores: ["**/*.map"],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  swDest: "dist/service-worker.js",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: "/index.html",
  // Lets the first visit load the PDF viewer offline. There is no skipWaiting: an open tab keeps
  // the version whose chunks it may still request.
  clientsClaim: true,
  cleanupOutdatedCaches: true,
};
