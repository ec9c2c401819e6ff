import type { City } from '@second-take/contract';
import { Group, InlineNotice, QueryState, Row, SkeletonRows } from '@/components/ui';
import { useCitySearch } from '@/hooks/profile/useCitySearch';

interface CityResultsProps {
  query: string;
  disabled: boolean;
  onChoose: (city: City) => void;
}

export function CityResults({ query, disabled, onChoose }: CityResultsProps) {
  const search = useCitySearch(query);
  return (
    <QueryState query={search} skeleton={<SkeletonRows count={2} />}>
      {({ items: cities }) =>
        cities.length === 0 ? (
          <InlineNotice
            icon="search"
            title="No city by that name"
            message="Keep typing, check the spelling, or try a bigger town nearby."
          />
        ) : (
          <Group>
            {cities.map((city) => (
              <Row
                key={`${city.name},${city.lat},${city.lng}`}
                icon="location"
                label={city.name}
                detail={[city.region, city.country].filter(Boolean).join(', ')}
                disabled={disabled}
                onPress={() => onChoose(city)}
              />
            ))}
          </Group>
        )
      }
    </QueryState>
  );
}
