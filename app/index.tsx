import { Redirect } from 'expo-router';
import { reportingTab } from '@/components/backup/replacement';

export default function Home() {
  return <Redirect href={reportingTab() ?? '/inventory'} />;
}
