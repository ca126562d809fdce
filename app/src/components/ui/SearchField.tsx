import { LENGTHS } from '@solapa/contract';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Input } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  /** The shorter field that shares a row with buttons. */
  compact?: boolean;
}

export function SearchField({ label, value, onChange, onSubmit, compact }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <Row style={[styles.field, compact ? styles.compact : styles.regular]}>
      <Icon name="search" color="quiet" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        maxLength={LENGTHS.search.max}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && (
        <IconButton
          label="Borrar la búsqueda"
          icon="x"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  regular: { minHeight: 52, paddingLeft: SPACING.lg, borderRadius: RADII.field },
  compact: { flex: 1, paddingLeft: SPACING.md, borderRadius: RADII.control },
}));
