import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { formatBookTotal } from '../../utils/tags';
import { Screen } from '../Screen';
import { Button, Column, SwitchRow } from '../ui';
import type { TagFilterProps } from './FilterChips';
import { TagDirectory } from './TagDirectory';
import { TagFilterRow } from './TagFilterRow';

interface TagFilterViewProps extends TagFilterProps {
  onClear: () => void;
  /** Further switches. */
  children?: ReactNode;
}

/** The filter screen of both Discover and the library. */
export function TagFilterView({ onClear, children, ...filterProps }: TagFilterViewProps) {
  const navigation = useAppNavigation();
  const { filter, facets, onChange } = filterProps;
  return (
    <Screen
      title="Filtros"
      actions={<Button label="Limpiar" variant="ghost" compact onPress={onClear} />}
      footer={
        <Button
          label={facets ? `Ver ${formatBookTotal(facets)}` : 'Ver libros'}
          fill
          onPress={() => navigation.goBack()}
        />
      }
    >
      <TagDirectory
        renderTag={tag => <TagFilterRow tag={tag} {...filterProps} />}
        header={
          <Column gap="xs" padding="sm">
            {children}
            <SwitchRow
              label="Alcanza con uno de los tropos"
              detail="Si no, el libro tiene que tener todos los que elijas."
              value={filter.tropeMatch === 'any'}
              onChange={matchesAny =>
                onChange({ ...filter, tropeMatch: matchesAny ? 'any' : 'all' })
              }
            />
          </Column>
        }
      />
    </Screen>
  );
}
