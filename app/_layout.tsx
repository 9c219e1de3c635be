export { AppRoot as default } from '@/components/app/AppRoot';
export { Crash as ErrorBoundary } from '@/components/app/RootFailure';
