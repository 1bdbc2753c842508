export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

/** Puts the home screen under a screen that a link opens, so that Back leads home. */
export const unstable_settings = { anchor: 'index' };
