import { Fragment, type ReactElement } from 'react';
import { Card } from './Card';
import { Icon, type IconShape } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { space } from './theme';

interface TileProps {
  icon: IconShape;
  label: string;
  /** Numbers with their units, as in 7 h 10 min, or words in their place, such as "Not connected". */
  figure: readonly { value: string; unit?: string }[] | string;
  detail?: string;
}

/** Lay tiles out in pairs with `<Row equal gap="cards">`. */
export function Tile({ icon, label, figure, detail }: TileProps): ReactElement {
  return (
    <Card role="group" aria-label={label} style={{ flexGrow: 1, gap: space.keys, padding: 14 }}>
      <Row wrap={false} gap="keys">
        <Icon icon={icon} size={18} />
        <Text variant="caption">{label}</Text>
      </Row>
      {typeof figure === 'string' ? (
        <Text variant="secondary">{figure}</Text>
      ) : (
        <Text variant="figure">
          {figure.map(({ value, unit }, index) => (
            <Fragment key={index}>
              {value}
              {unit ? <Text variant="secondary">{` ${unit} `}</Text> : null}
            </Fragment>
          ))}
        </Text>
      )}
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Card>
  );
}
