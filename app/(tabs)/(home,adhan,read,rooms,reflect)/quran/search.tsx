export { QuranSearchScreen as default } from '@/components/quran/QuranSearchScreen';
