import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  detail?: string;
  action?: ButtonProps;
}

export function SectionTitle({ title, detail, action }: SectionTitleProps) {
  return (
    <Row>
      <Column fill>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      {action && <Button variant="ghost" compact {...action} />}
    </Row>
  );
}
