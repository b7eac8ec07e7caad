import { dirname, join, relative, resolve, sep } from 'node:path';

const root = resolve(import.meta.dirname, '../..');

/** The first folder under `base` on the way to `path`; nothing for a file directly inside it. */
function folderOf(base, path) {
  const [first, ...rest] = relative(join(root, base), path).split(sep);
  return first === '..' || rest.length === 0 ? undefined : first;
}

function targetOf(specifier, file) {
  if (specifier.startsWith('.')) return resolve(dirname(file), specifier);
  if (specifier.startsWith('@/')) return join(root, 'apps/mobile/src', specifier.slice(2));
  return undefined;
}

/**
 * The folders under `base` form `layers`, highest first, and import only from their own layer or a
 * lower one. A layer named `*` holds every folder that is not listed.
 */
export const importDirection = {
  meta: {
    type: 'problem',
    schema: {
      type: 'array',
      items: {
        type: 'object',
        required: ['base', 'layers'],
        properties: { base: { type: 'string' }, layers: { type: 'array' } },
      },
    },
    messages: {
      upward: 'Imports point down only, and "{{to}}" is above "{{from}}".',
      unplaced: 'Give "{{from}}" its place in tooling/eslint/layers.js.',
    },
  },
  create(context) {
    const stacks = context.options.flatMap(({ base, layers }) => {
      const find = (folder) => layers.findIndex((layer) => [layer].flat().includes(folder));
      const depthOf = (folder) => (find(folder) < 0 ? find('*') : find(folder));
      const from = folderOf(base, context.filename);
      return from ? [{ base, from, depthOf }] : [];
    });

    function checkSource({ source }) {
      const target = typeof source?.value === 'string' && targetOf(source.value, context.filename);
      if (!target) return;
      for (const { base, from, depthOf } of stacks) {
        // A specifier may name a folder and mean its index.
        const to = target === join(root, base) ? 'index' : folderOf(base, join(target, 'index'));
        if (to && depthOf(to) < depthOf(from)) {
          context.report({ node: source, messageId: 'upward', data: { from, to } });
        }
      }
    }

    return {
      Program() {
        for (const { from } of stacks.filter((stack) => stack.depthOf(stack.from) < 0)) {
          context.report({ loc: { line: 1, column: 0 }, messageId: 'unplaced', data: { from } });
        }
      },
      ImportDeclaration: checkSource,
      ImportExpression: checkSource,
      ExportAllDeclaration: checkSource,
      ExportNamedDeclaration: checkSource,
    };
  },
};
