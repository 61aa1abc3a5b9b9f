const PDFJS_PATH_PATTERN = /[\\/]pdfjs-dist[\\/]/;

/** Replaces `import()` in pdfjs-dist with a rejected promise, because hermesc cannot compile it. */
function removePdfjsDynamicImports({ template }) {
  return {
    visitor: {
      CallExpression(path, { filename = '' }) {
        if (path.node.callee.type === 'Import' && PDFJS_PATH_PATTERN.test(filename)) {
          path.replaceWith(
            template.expression
              .ast`Promise.reject(new Error('import() is disabled in pdfjs-dist'))`,
          );
        }
      },
    },
  };
}

module.exports = (api) => {
  // The standalone Hermes VM used by tests and benchmarks needs an older transform profile.
  const transformProfile = api.cache.using(() => process.env.HERMES_TRANSFORM_PROFILE);
  return {
    presets: [['babel-preset-expo', { unstable_transformProfile: transformProfile }]],
    plugins: [removePdfjsDynamicImports],
  };
};
