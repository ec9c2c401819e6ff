import type Ionicons from '@expo/vector-icons/Ionicons';

type IconName = keyof typeof Ionicons.glyphMap;

export interface LegalPage {
  title: string;
  icon: IconName;
  summary: string;
  sections: { icon: IconName; heading: string; paragraphs: string[] }[];
}
