import { registerRootComponent } from 'expo';
import { launch } from '@/hooks/useLaunch';

/** Long enough for the browser to start SQLite's worker, which it does from this thread. */
const HEAD_START_MS = 15;

launch();
// The screens' modules then run while the worker opens the database, not after it.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run first, or make another file to fetch
setTimeout(() => registerRootComponent(require('./app/App').App), HEAD_START_MS);
