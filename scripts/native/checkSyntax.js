const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { listFiles, REPOSITORY_DIRECTORY } = require('./support');

const SOURCE_DIRECTORIES = ['modules', 'plugins', 'targets'];

// Tree-sitter recovers from an error with an ERROR node, or by inserting the missing token as an empty leaf.
function findErrorNodes(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index)) return [node];
  return node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(filePath) {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  const root = parse(language, fs.readFileSync(filePath, 'utf8')).root();
  const relativePath = path.relative(REPOSITORY_DIRECTORY, filePath);
  return findErrorNodes(root).map((node) => `${relativePath}:${node.range().start.line + 1}`);
}

/** Parses every Swift and Kotlin file. It finds syntax errors only; types and API names are not checked. */
function checkSyntax() {
  registerDynamicLanguage({ swift, kotlin });
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    listFiles(path.join(REPOSITORY_DIRECTORY, directory), /^(?!.*\/build\/).*\.(swift|kt)$/),
  );
  const errors = filePaths.flatMap(findSyntaxErrors);
  assert(errors.length === 0, `syntax errors at\n${errors.join('\n')}`);
  return `${filePaths.length} Swift and Kotlin files parse`;
}

module.exports = { checkSyntax };
