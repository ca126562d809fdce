import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Makes the row a radio button. */
  selected?: boolean;
  /** Shows a chevron. */
  navigates?: boolean;
  onPress: () => unknown;
}

export function ListRow({
  label,
  detail,
  icon,
  destructive,
  selected,
  navigates,
  onPress,
}: ListRowProps) {
  const color = destructive ? 'error' : 'text';
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md">
        {icon && <Icon name={icon} color={color} />}
        <Column fill>
          <Text variant="strong" color={color}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          )}
        </Column>
        {selected && <Icon name="check" color="primary" />}
        {navigates && <Icon name="chevron-right" size={18} color="quiet" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.xs } });
