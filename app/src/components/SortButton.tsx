import { Button, openMenu } from './ui';

interface SortButtonProps<Sort extends string> {
  labels: Record<Sort, { label: string; detail?: string }>;
  options: readonly Sort[];
  value: Sort;
  onChange: (sort: Sort) => void;
}

export function SortButton<Sort extends string>({
  labels,
  options,
  value,
  onChange,
}: SortButtonProps<Sort>) {
  const actions = options.map(sort => ({
    ...labels[sort],
    selected: sort === value,
    onPress: () => onChange(sort),
  }));
  const { label } = labels[value];
  return (
    <Button
      label={label}
      accessibilityLabel={`Orden: ${label}`}
      variant="quiet"
      compact
      trailingIcon="chevron-down"
      onPress={() => openMenu('Ordenar por', actions)}
    />
  );
}
