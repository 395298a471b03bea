export { RootLayout as default } from '@/screens/shell/root-layout';
export { Crashed as ErrorBoundary } from '@/screens/shell/crashed';
