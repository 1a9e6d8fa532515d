// Runs the iOS widget as its extension does: the layout string from the project's Babel
// configuration, evaluated in the JavaScript runtime that expo-widgets ships.
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';
import { buildSync } from 'esbuild';

const runtimeDirectory = path.join(
  path.dirname(require.resolve('expo-widgets/package.json')),
  'bundle',
);

function compileLayout() {
  const { code } = transformFileSync(require.resolve('@/widgets/IosWidget'), {
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const moduleScope = { exports: {}, require: () => ({}) };
  vm.runInNewContext(code, moduleScope);
  return moduleScope.exports.IosWidget;
}

const runtime = vm.createContext({ __DEV__: false });

/** As in the extension's own bundle, a package resolves to its stub or to an empty module. */
function loadRuntimeModule(fileName) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(runtimeDirectory, fileName)],
    external: ['react', 'react-native', 'react-native-*', 'expo', 'expo-modules-core'],
    bundle: true,
    write: false,
    format: 'cjs',
    jsx: 'automatic',
    tsconfigRaw: {},
  });
  const module = { exports: {} };
  vm.compileFunction(outputFiles[0].text, ['module', 'require'], { parsingContext: runtime })(
    module,
    requireStub,
  );
  return module.exports;
}

const stubs = new Map();

function requireStub(packageName) {
  const fileName = `${path.basename(packageName)}-stub.ts`;
  if (!fs.existsSync(path.join(runtimeDirectory, fileName))) return {};
  if (!stubs.has(fileName)) stubs.set(fileName, loadRuntimeModule(fileName));
  return stubs.get(fileName);
}

loadRuntimeModule('index.ts');
vm.runInContext(`__expoWidgetLayout = (${compileLayout()})`, runtime);

/** Returns the tree of SwiftUI views for a timeline entry, as drawn at the test's current time. */
export function renderEntry({ date, props }, environment = {}) {
  runtime.Date = Date;
  return runtime.__expoWidgetRender(props, {
    timestamp: date.getTime(),
    widgetFamily: 'systemSmall',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...environment,
  });
}

/** Returns `view` and its descendants, in drawing order. */
export function listViews(view) {
  return [view, ...[view.props.children ?? []].flat(Infinity).flatMap(listViews)];
}
