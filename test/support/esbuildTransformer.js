const { transformSync } = require('esbuild');

/** Jest transformer for code with no React Native syntax. Babel takes minutes on pdfjs-dist. */
module.exports = {
  process(sourceText, sourcePath) {
    const isTypeScript = sourcePath.endsWith('.ts');
    return transformSync(sourceText, {
      format: 'cjs',
      target: 'node20',
      loader: isTypeScript ? 'ts' : 'js',
      sourcefile: sourcePath,
      sourcemap: isTypeScript,
    });
  },
};
