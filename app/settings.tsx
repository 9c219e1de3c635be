export { SettingsScreen as default } from '@/components/more/SettingsScreen';
