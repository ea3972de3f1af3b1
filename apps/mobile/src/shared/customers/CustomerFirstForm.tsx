import type { Books } from '@mill/core';
import { useCallback, type ComponentProps } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Form } from '../../components/form/Form';
import { customerQuery } from '../../data/queries';
import { readListAhead } from '../../data/usePages';
import { readAhead, type Query } from '../../data/useRead';
import { useNavigator } from '../../navigation/routes';
import { useChosenCustomer } from './chosenCustomer';
import { choicesQuery, CustomerPicker } from './CustomerPicker';
import { CustomerCard } from './CustomerRow';

/** What such a form starts with: the picker's first page, or the customer's card and `more`. */
export function readStartAhead(books: Books, customerId: string, more: Query<unknown>[]) {
  if (!customerId) return readListAhead(books, choicesQuery(''));
  return readAhead(books, customerQuery(customerId), ...more);
}

/** A form with a `customerId`. It starts as the picker until it has one. */
export function CustomerFirstForm<Typed extends FieldValues, Values extends FieldValues>({
  children,
  withoutWalkIn,
  ...props
}: ComponentProps<typeof Form<Typed, Values>> & { withoutWalkIn?: boolean }) {
  const navigator = useNavigator();
  const { control, setValue, getValues } = props.form as unknown as UseFormReturn<{
    customerId: string;
    orderId?: string | null;
  }>;
  const customerId = useWatch({ control, name: 'customerId' });
  const pick = useCallback(
    (id: string) => {
      const lastId = getValues('customerId');
      if (id === lastId) return;
      if (getValues('orderId')) setValue('orderId', null);
      // The first pick only opens the form, so there is nothing yet to lose by leaving.
      setValue('customerId', id, { shouldDirty: !!lastId });
    },
    [getValues, setValue],
  );
  const askerId = useChosenCustomer(pick);

  if (!customerId) return <CustomerPicker onPick={pick} withoutWalkIn={withoutWalkIn} />;
  return (
    <Form {...props}>
      <CustomerCard id={customerId} onPress={() => navigator.navigate('PickCustomer', { askerId, withoutWalkIn })} />
      {children}
    </Form>
  );
}
