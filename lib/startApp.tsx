import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { AppServices } from '@/types/services';

import { registerServices } from './services/registry';

const routeContext = require.context('../app', true, /\.tsx$/);

function App() {
  return <ExpoRoot context={routeContext} />;
}

export function startApp(services: AppServices): void {
  registerServices(services);
  registerRootComponent(App);
}
