import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';

import { describeAmbiguousDate } from '../../importMessages';
import { DATE_ORDERS, parseDate, type DateOrder } from '../../parse/values/dates';

interface DateOrderQuestionProps {
  ambiguousDate: string;
  selectedOrder: DateOrder | undefined;
  onSelectOrder: (order: DateOrder) => void;
}

function formatInterpretation(dateText: string, order: DateOrder): string {
  const timestamp = parseDate(dateText, order);
  return timestamp === null ? dateText : format(timestamp, 'd MMMM yyyy');
}

export function DateOrderQuestion({
  ambiguousDate,
  selectedOrder,
  onSelectOrder,
}: DateOrderQuestionProps): ReactElement {
  return (
    <Card>
      <Text>{describeAmbiguousDate(ambiguousDate)}</Text>
      <Row role="radiogroup" aria-label="Order of day and month" style={styles.choices}>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            role="radio"
            label={formatInterpretation(ambiguousDate, order)}
            isSelected={order === selectedOrder}
            onPress={() => onSelectOrder(order)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ choices: { flexWrap: 'wrap' } });
