import { Group, Row, Section } from '@/components/ui';
import { LEGAL_PAGE_NAMES, LEGAL_PAGES } from '@/constants/legal';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { SupportRow } from './SupportRow';

export function HelpSection() {
  const navigation = useAppNavigation();
  const { supportEmail } = useMe();
  return (
    <Section label="Help">
      <Group>
        <SupportRow email={supportEmail} />
        {LEGAL_PAGE_NAMES.map((page) => (
          <Row
            key={page}
            icon={LEGAL_PAGES[page].icon}
            label={LEGAL_PAGES[page].title}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Group>
    </Section>
  );
}
