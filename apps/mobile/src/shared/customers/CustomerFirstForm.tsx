import { useCallback, useState, type ComponentProps } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Form } from '../../components/form/Form';
import { CustomerPicker } from './CustomerPicker';
import { CustomerCard } from './CustomerRow';

/** A form with a `customerId`. It starts as the picker until it has one. */
export function CustomerFirstForm<Typed extends FieldValues, Values extends FieldValues>({
  children,
  ...props
}: ComponentProps<typeof Form<Typed, Values>>) {
  const { control, setValue, getValues } = props.form as unknown as UseFormReturn<{
    customerId: string;
    orderId?: string | null;
  }>;
  const customerId = useWatch({ control, name: 'customerId' });
  const [isPicking, setIsPicking] = useState(!customerId);
  const pick = useCallback(
    (id: string) => {
      if (id !== getValues('customerId') && getValues('orderId')) setValue('orderId', null);
      setValue('customerId', id);
      setIsPicking(false);
    },
    [getValues, setValue],
  );

  if (isPicking) return <CustomerPicker onPick={pick} />;
  return (
    <Form {...props}>
      <CustomerCard id={customerId} onPress={() => setIsPicking(true)} />
      {children}
    </Form>
  );
}
