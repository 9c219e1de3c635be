export { AppRoot as default } from '@/components/shell/AppRoot';
export { Crash as ErrorBoundary } from '@/components/shell/Trouble';
