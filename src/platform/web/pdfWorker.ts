import "pdfjs-dist/legacy/build/pdf.worker.mjs";

// Expo compiles `import.meta` to this global but does not define it in a worker. PDF.js reads it
// when it starts an image decoder; without it, scanned pages lose their images.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
